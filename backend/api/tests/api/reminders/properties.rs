//! Compares the reminders of random schedules with a model that tests every half hour in turn.

use chrono::{DateTime, Datelike, TimeDelta, Utc};
use nabz_api::time::to_pakistan_date;
use rand::{RngExt, SeedableRng, rngs::StdRng};
use serde_json::{Value, json};

use crate::support::{TestApp, json::collect_field, parse_pakistan_time, patients::TestPatient};

const SEED_COUNT: u64 = 40;
const PERIODS: [&str; 4] = ["morning", "noon", "evening", "night"];
const TICKS_PER_DAY: i64 = 48;
const MODEL_DAY_COUNT: i64 = 30;

/// A tick is a half hour, counted from midnight on 24 February.
fn convert_tick(tick: i64) -> DateTime<Utc> {
    parse_pakistan_time("2027-02-24 00:00:00") + TimeDelta::minutes(30 * tick)
}

enum Repetition {
    Daily,
    Weekdays([u32; 2]),
    EveryNDays(i64),
    EveryNHours(i64),
}

struct Course {
    first_day: i64,
    last_day: i64,
    repetition: Repetition,
    amounts: [u32; 4],
    period_ticks: [i64; 4],
}

impl Course {
    fn generate_random(rng: &mut StdRng) -> Self {
        let first_day = rng.random_range(0..12);
        let mut amounts = [(); 4].map(|_| rng.random_range(0..2));
        amounts[rng.random_range(0..4)] = 2;
        Self {
            first_day,
            last_day: rng.random_range(first_day..MODEL_DAY_COUNT - 1),
            repetition: match rng.random_range(0..4) {
                0 => Repetition::Daily,
                1 => Repetition::Weekdays([(); 2].map(|_| rng.random_range(0..7))),
                2 => Repetition::EveryNDays(rng.random_range(2..8)),
                _ => Repetition::EveryNHours(rng.random_range(3..40)),
            },
            amounts,
            period_ticks: [(); 4].map(|_| rng.random_range(0..TICKS_PER_DAY)),
        }
    }

    fn has_dose_at(&self, tick: i64) -> bool {
        let day = tick / TICKS_PER_DAY;
        let [morning_tick, .., night_tick] = self.period_ticks;
        if let Repetition::EveryNHours(hours) = self.repetition {
            let origin = self.first_day * TICKS_PER_DAY + morning_tick;
            return (tick - origin) % (2 * hours) == 0 && self.is_dose_day(day);
        }
        (0..4).any(|index| {
            let is_after_midnight = PERIODS[index] == "night" && night_tick < morning_tick;
            self.amounts[index] > 0
                && self.period_ticks[index] == tick % TICKS_PER_DAY
                && self.is_dose_day(day - i64::from(is_after_midnight))
        })
    }

    fn is_dose_day(&self, day: i64) -> bool {
        let weekday = to_pakistan_date(convert_tick(day * TICKS_PER_DAY)).weekday();
        let is_match = match self.repetition {
            Repetition::Daily | Repetition::EveryNHours(_) => true,
            Repetition::Weekdays(weekdays) => weekdays.contains(&weekday.num_days_from_sunday()),
            Repetition::EveryNDays(days) => (day - self.first_day) % days == 0,
        };
        is_match && (self.first_day..=self.last_day).contains(&day)
    }

    fn build_schedule(&self) -> Value {
        let amounts = Value::from_iter(PERIODS.into_iter().zip(self.amounts));
        match self.repetition {
            Repetition::Daily => json!({ "type": "daily", "amounts": amounts }),
            Repetition::Weekdays(weekdays) => {
                json!({ "type": "weekdays", "weekdays": weekdays, "amounts": amounts })
            }
            Repetition::EveryNDays(days) => {
                json!({ "type": "every_n_days", "intervalDays": days, "amounts": amounts })
            }
            Repetition::EveryNHours(hours) => {
                json!({ "type": "every_n_hours", "intervalHours": hours, "amount": 1 })
            }
        }
    }
}

async fn add_course(patient: &TestPatient, course: &Course) {
    let [start_date, stop_date] = [course.first_day, course.last_day]
        .map(|day| to_pakistan_date(convert_tick(day * TICKS_PER_DAY)));
    let schedule = course.build_schedule();
    let medication = patient
        .add_medication(
            json!({ "startDate": start_date, "stopDate": stop_date, "schedule": schedule }),
        )
        .await;
    let times = course
        .period_ticks
        .map(|tick| format!("{:02}:{:02}", tick / 2, tick % 2 * 30));
    let path = format!("{}/reminder-times", medication.path);
    patient
        .put(&path, Value::from_iter(PERIODS.into_iter().zip(times)))
        .await
        .expect_status(204);
}

async fn fetch_all_fire_times(patient: &TestPatient, limit: u32) -> Vec<DateTime<Utc>> {
    let mut fire_times = Vec::new();
    let mut path = format!("/reminders?limit={limit}");
    loop {
        let page = patient.get(&path).await.expect_status(200);
        let page_times: Vec<DateTime<Utc>> =
            serde_json::from_value(collect_field(&page["items"], "fireAt")).unwrap();
        fire_times.extend(page_times);
        let Some(cursor) = page["nextCursor"].as_str() else {
            return fire_times;
        };
        path = format!("/reminders?limit={limit}&cursor={cursor}");
    }
}

#[tokio::test]
async fn reminders_equal_the_future_dose_times_of_random_courses() {
    let app = TestApp::start().await;
    for seed in 0..SEED_COUNT {
        let mut rng = StdRng::seed_from_u64(seed);
        let current_tick = rng.random_range(4 * TICKS_PER_DAY..8 * TICKS_PER_DAY);
        app.fakes.clock.freeze_at(convert_tick(current_tick));
        let patient = app.create_patient().await;
        let courses = [(); 3].map(|_| Course::generate_random(&mut rng));
        for course in &courses {
            add_course(&patient, course).await;
        }

        let actual = fetch_all_fire_times(&patient, rng.random_range(10..=100)).await;

        let expected: Vec<_> = (current_tick + 1..MODEL_DAY_COUNT * TICKS_PER_DAY)
            .filter(|tick| courses.iter().any(|course| course.has_dose_at(*tick)))
            .map(convert_tick)
            .collect();
        assert_eq!(actual, expected, "seed {seed}");
    }
}
