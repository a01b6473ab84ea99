use anyhow::{Context, Result, anyhow};
use chrono::{TimeDelta, Utc};
use nabz_api::identity::Role;
use serde_json::{Value, json};
use uuid::Uuid;

use self::SampleMessage::{Patient, PatientPhoto, Professional};
use super::Seeder;
use crate::{accounts::Account, socket_client::SocketClient};

const PHOTO: &[u8] = include_bytes!("../../sample-files/ecg.png");
const MESSAGE_INTERVAL: TimeDelta = TimeDelta::minutes(4);

enum SampleMessage {
    Patient(&'static str),
    PatientPhoto,
    Professional(&'static str),
}

struct Conversation {
    patient_name: &'static str,
    professional_name: &'static str,
    age: TimeDelta,
    messages: &'static [SampleMessage],
}

const CONVERSATIONS: &[Conversation] = &[
    Conversation {
        patient_name: "Sana Tariq",
        professional_name: "Samina Yousaf",
        age: TimeDelta::days(24),
        messages: &[
            Patient("Zoya's fever is gone, but she still coughs at night."),
            Professional("A cough can last a week or two. Bring her in if she breathes fast."),
            Patient("Thank you, doctor."),
        ],
    },
    Conversation {
        patient_name: "Saima Gul",
        professional_name: "Mehwish Anwar",
        age: TimeDelta::days(3),
        messages: &[
            Patient("کیا ملاقات سے پہلے کوئی ٹیسٹ کروانا ہے؟"),
            Professional("نہیں، بس اپنی پرانی رپورٹس پاس رکھیے گا۔"),
        ],
    },
    Conversation {
        patient_name: "Sana Tariq",
        professional_name: "Mehwish Anwar",
        age: TimeDelta::hours(25),
        messages: &[
            Professional("Please send me your ECG before our visit."),
            PatientPhoto,
        ],
    },
    Conversation {
        patient_name: "Sana Tariq",
        professional_name: "Imran Sheikh",
        age: TimeDelta::minutes(15),
        messages: &[
            Professional("We have your order. Is a generic brand all right?"),
            Patient("Yes, that's fine. Thank you."),
        ],
    },
    Conversation {
        patient_name: "Tahir Abbas",
        professional_name: "Mehwish Anwar",
        age: TimeDelta::hours(3),
        messages: &[
            Patient("Assalam o alaikum, doctor."),
            Patient("Do I need to fast before the blood test?"),
        ],
    },
    Conversation {
        patient_name: "Sana Tariq",
        professional_name: "Mehwish Anwar",
        age: TimeDelta::hours(1),
        messages: &[
            Professional("How have your readings been since we changed the dose?"),
            Patient("Much better. It was 128/82 this morning."),
            Professional("Good. Keep the same dose until we meet."),
        ],
    },
];

pub async fn seed_chat(seeder: &mut Seeder) -> Result<()> {
    for conversation in CONVERSATIONS {
        seed_conversation(seeder, conversation).await?;
    }
    Ok(())
}

/// Each sender first reads the thread, so only the last sender's messages stay unread.
async fn seed_conversation(seeder: &Seeder, conversation: &Conversation) -> Result<()> {
    let clock = &seeder.fakes.clock;
    clock.freeze_at(Utc::now() - conversation.age);
    let patient = seeder.get_account(conversation.patient_name);
    let professional = seeder.get_account(conversation.professional_name);
    let thread_id = open_thread(&patient, &professional).await?;
    let mut patient_socket = SocketClient::connect(&patient).await;
    let mut professional_socket = SocketClient::connect(&professional).await;

    for message in conversation.messages {
        let (socket, text, file_id) = match message {
            Patient(text) => (&mut patient_socket, Some(text), None),
            Professional(text) => (&mut professional_socket, Some(text), None),
            PatientPhoto => {
                let upload = patient.upload_file("Photo", PHOTO).await;
                (&mut patient_socket, None, Some(upload.expect_created_id()))
            }
        };
        let receipt = json!({ "threadId": thread_id, "sequence": u32::MAX });
        let message = json!({
            "threadId": thread_id,
            "clientId": Uuid::now_v7(),
            "text": text,
            "fileId": file_id,
        });
        for (event, data) in [("message:read", receipt), ("message:send", message)] {
            let reply = socket.send_request(event, data).await;
            reply.map_err(|problem| anyhow!("{event} failed: {problem}"))?;
        }
        clock.freeze_at(seeder.state.now() + MESSAGE_INTERVAL);
    }
    Ok(())
}

/// Returns the id of the thread of an appointment or an order that the two accounts share.
async fn open_thread(patient: &Account, professional: &Account) -> Result<Value> {
    let (list_path, professional_field, request_field) = match professional.details.role {
        Role::Pharmacist => ("/orders", "pharmacyId", "orderId"),
        _ => ("/appointments?scope=past", "doctorId", "appointmentId"),
    };
    let page = patient.get(list_path).await.expect_status(200);
    let mut records = page["items"].as_array().into_iter().flatten();
    let record = records
        .find(|record| record[professional_field] == json!(professional.id))
        .with_context(|| format!("{list_path} has no record of {}", professional.details.name))?;
    let response = patient
        .post("/threads", json!({ request_field: record["id"] }))
        .await;
    Ok(response.expect_status(200)["id"].take())
}
