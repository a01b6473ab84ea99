use anyhow::Result;
use nabz_api::identity::{Role, UserStatus};
use serde_json::json;

use super::{Seeder, seeder::read_text};
use crate::accounts::Account;

const FEED_SOURCE: &str = "Nabz sample post";
/// The age in days, and Markdown whose first line is the title.
const FEED_POSTS: [(i64, &str); 4] = [
    (19, include_str!("../../feed-posts/antibiotics.md")),
    (11, include_str!("../../feed-posts/childhood-diarrhoea.md")),
    (5, include_str!("../../feed-posts/blood-pressure.md")),
    (1, include_str!("../../feed-posts/dengue.md")),
];
/// The account's age in days, and its holder.
const RECENT_SIGN_UPS: [(i64, &str); 9] = [
    (6, "Mahnoor Javed"),
    (5, "Taimur Lodhi"),
    (5, "Rida Zaidi"),
    (3, "Owais Memon"),
    (2, "Kiran Abbasi"),
    (2, "Shayan Durrani"),
    (2, "Anum Gill"),
    (1, "Haris Niazi"),
    (0, "Laiba Cheema"),
];

pub async fn seed_admin(seeder: &mut Seeder) -> Result<()> {
    let admin = seeder.get_account("Ayesha Malik");
    seed_feed(seeder, &admin).await;
    seed_reported_appointment(seeder).await?;

    seeder.set_clock_days_ago(24);
    let version = json!({ "latest": "1.0.0", "minRequired": "1.0.0" });
    admin.put("/app-version", version).await.expect_status(200);
    let requester = add_patient_account(seeder, "Noman Kiani").await?;
    requester
        .post("/deletion-requests", json!({}))
        .await
        .expect_status(201);

    seeder.set_clock_days_ago(9);
    let suspended = add_patient_account(seeder, "Zubair Gondal").await?;
    let reason = json!({ "reason": "Repeated abusive messages to a pharmacy" });
    admin
        .post(&format!("/users/{}/suspend", suspended.id), reason)
        .await
        .expect_status(204);

    for (day_count, name) in RECENT_SIGN_UPS {
        seeder.set_clock_days_ago(day_count);
        add_patient_account(seeder, name).await?;
    }
    Ok(())
}

async fn seed_feed(seeder: &Seeder, admin: &Account) {
    for (day_count, markdown) in FEED_POSTS {
        seeder.set_clock_days_ago(day_count);
        let (heading, body) = markdown
            .split_once('\n')
            .expect("the post has a title line");
        let title = heading.trim_start_matches('#');
        let post = json!({ "title": title, "body": body, "source": FEED_SOURCE });
        admin.post("/feed-posts", post).await.expect_status(201);
    }
}

async fn seed_reported_appointment(seeder: &mut Seeder) -> Result<()> {
    seeder.set_clock_days_ago(4);
    let doctor = seeder.get_account("Faisal Qureshi");
    let account = add_patient_account(seeder, "Tooba Rehman").await?;
    let patient = json!({ "name": account.details.name, "dob": "1992-08-03", "sex": "female" });
    let request = json!({
        "patientId": account.post("/patients", patient).await.expect_created_id(),
        "doctorId": doctor.id,
        "start": seeder.get_instant(-2, "21:30")?,
        "mode": "virtual",
    });
    let appointment = seeder.book_appointment(&account, request).await;

    seeder
        .fakes
        .clock
        .freeze_at(seeder.get_instant(-1, "09:15")?);
    let path = format!("/appointments/{}", read_text(&appointment["id"]));
    doctor
        .post(&format!("{path}/no-show"), json!({}))
        .await
        .expect_status(200);
    let report = json!({ "reason": "connection_failed" });
    account
        .post(&format!("{path}/report"), report)
        .await
        .expect_status(200);
    Ok(())
}

async fn add_patient_account(seeder: &mut Seeder, name: &str) -> Result<Account> {
    seeder
        .add_named_account(Role::Patient, UserStatus::Active, name)
        .await
}
