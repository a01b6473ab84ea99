//! Builds a valid value from a JSON schema, then corrupts one part of it.

use std::collections::BTreeMap;

use chrono::{TimeDelta, Utc};
use rand::{
    RngExt, SeedableRng,
    rngs::StdRng,
    seq::{IndexedRandom, IteratorRandom},
};
use serde_json::{Map, Value, json};
use uuid::Uuid;

use super::bad_values::{list_bad_numbers, list_bad_strings, list_wrong_types};

#[derive(Default)]
pub struct Input {
    pub path_parameters: Map<String, Value>,
    pub query_parameters: Map<String, Value>,
    pub body: Option<Value>,
}

pub struct Generator {
    random: StdRng,
    document: Value,
    ids_by_record_name: BTreeMap<String, Vec<Value>>,
}

/// `labOrderId` and `lab-orders` both become `laborder`.
fn normalize_record_name(name: &str) -> String {
    name.trim_end_matches('s')
        .trim_end_matches("Id")
        .replace('-', "")
        .to_lowercase()
}

fn get_last_literal_segment(path: &str) -> &str {
    path.rsplit('/')
        .find(|segment| !segment.is_empty() && !segment.starts_with('{'))
        .unwrap_or_default()
}

impl Generator {
    pub fn new(seed: u64, document: Value) -> Self {
        Self {
            random: StdRng::seed_from_u64(seed),
            document,
            ids_by_record_name: BTreeMap::new(),
        }
    }

    pub fn collect_ids(&mut self, path: &str, body: &Value) {
        let records = body["items"]
            .as_array()
            .map_or(std::slice::from_ref(body), Vec::as_slice);
        for (field, value) in records.iter().filter_map(Value::as_object).flatten() {
            if value
                .as_str()
                .is_some_and(|text| Uuid::parse_str(text).is_ok())
            {
                let name = if field == "id" {
                    get_last_literal_segment(path)
                } else {
                    field
                };
                self.ids_by_record_name
                    .entry(normalize_record_name(name))
                    .or_default()
                    .push(value.clone());
            }
        }
    }

    pub fn generate_input(&mut self, path: &str, operation: &Value) -> Input {
        let mut input = Input::default();
        for parameter in operation["parameters"].as_array().into_iter().flatten() {
            let name = parameter["name"].as_str().unwrap();
            if let Some((path_prefix, _)) = path.split_once(&format!("{{{name}}}")) {
                let value = self
                    .generate_value(&parameter["schema"], get_last_literal_segment(path_prefix));
                input.path_parameters.insert(name.to_owned(), value);
            } else if parameter["required"] == true
                || (name != "cursor" && self.random.random_bool(0.4))
            {
                input.query_parameters.insert(
                    name.to_owned(),
                    self.generate_value(&parameter["schema"], name),
                );
            }
        }
        let body_schema = operation["requestBody"]["content"]["application/json"].get("schema");
        input.body = body_schema.map(|schema| self.generate_value(schema, ""));
        input
    }

    pub fn generate_value(&mut self, schema: &Value, name: &str) -> Value {
        if let Some(reference) = schema["$ref"].as_str() {
            let target = self
                .document
                .pointer(reference.trim_start_matches('#'))
                .unwrap()
                .clone();
            return self.generate_value(&target, name);
        }
        if let Some(values) = schema["enum"].as_array() {
            return self.choose_value(values);
        }
        if let Some(alternatives) = schema["oneOf"].as_array() {
            let alternative = self.choose_value(alternatives);
            return self.generate_value(&alternative, name);
        }
        if let Some(parts) = schema["allOf"].as_array() {
            let objects = parts.iter().map(|part| self.generate_value(part, name));
            return objects
                .filter_map(|object| object.as_object().cloned())
                .flatten()
                .collect();
        }
        match schema["type"].as_str().or(schema["type"][0].as_str()) {
            Some("object") => self.generate_object(schema),
            Some("array") => (0..self.random.random_range(1..=2))
                .map(|_| self.generate_value(&schema["items"], name))
                .collect(),
            Some("string") => self.generate_string(schema["format"].as_str(), name),
            Some("integer" | "number") => {
                self.choose_value(&[1, 1, 2, 30, 90, 1_200].map(Value::from))
            }
            Some("boolean") => self.random.random_bool(0.5).into(),
            _ => Value::Null,
        }
    }

    fn generate_object(&mut self, schema: &Value) -> Value {
        let mut object = Map::new();
        for (name, property) in schema["properties"].as_object().into_iter().flatten() {
            let is_required = schema["required"]
                .as_array()
                .is_some_and(|names| names.contains(&json!(name)));
            if is_required || self.random.random_bool(0.4) {
                object.insert(name.clone(), self.generate_value(property, name));
            }
        }
        object.into()
    }

    fn generate_string(&mut self, format: Option<&str>, name: &str) -> Value {
        let instant = Utc::now() + TimeDelta::days(self.random.random_range(-2..=2));
        match (format, name) {
            (Some("uuid"), _) => match self.ids_by_record_name.get(&normalize_record_name(name)) {
                Some(ids) => ids.choose(&mut self.random).unwrap().clone(),
                None => json!(Uuid::nil()),
            },
            (Some("date"), _) => json!(instant.date_naive()),
            (Some("date-time"), _) => json!(instant),
            (_, "email") => json!(format!("user{}@example.com", self.random.random::<u32>())),
            (_, "phone") => json!("03001234567"),
            _ if name.to_lowercase().contains("time") => {
                self.choose_value(&[json!("09:00"), json!("17:30")])
            }
            _ => self.choose_value(&[json!("Warfarin 5 mg"), json!("Aspirin 75 mg")]),
        }
    }

    pub fn corrupt_input(&mut self, input: &mut Input) {
        let parameters = input
            .path_parameters
            .values_mut()
            .chain(input.query_parameters.values_mut());
        match (parameters.choose(&mut self.random), &mut input.body) {
            (Some(parameter), body) if body.is_none() || self.random.random_bool(0.1) => {
                self.corrupt_value(parameter)
            }
            (_, Some(body)) => self.corrupt_value(body),
            _ => {
                let cursor = self.choose_value(&list_bad_strings());
                input.query_parameters.insert("cursor".to_owned(), cursor);
            }
        }
    }

    pub fn corrupt_value(&mut self, value: &mut Value) {
        let keeps_type = self.random.random_bool(0.9);
        match value {
            Value::Object(fields) if keeps_type && !fields.is_empty() => {
                let field = fields.values_mut().choose(&mut self.random).unwrap();
                self.corrupt_value(field);
            }
            Value::Array(items) if keeps_type && self.random.random_bool(0.8) => {
                self.corrupt_value(&mut items[0])
            }
            Value::Array(items) if keeps_type => *items = vec![items[0].clone(); 101],
            Value::String(_) if keeps_type => *value = self.choose_value(&list_bad_strings()),
            Value::Number(_) if keeps_type => *value = self.choose_value(&list_bad_numbers()),
            _ => *value = self.choose_value(&list_wrong_types()),
        }
    }

    fn choose_value(&mut self, values: &[Value]) -> Value {
        values.choose(&mut self.random).unwrap().clone()
    }
}
