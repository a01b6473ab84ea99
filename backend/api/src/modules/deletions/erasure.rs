//! The inventory of what deleting an account removes. Plain columns are cleared here, so that the
//! whole policy reads in one place. Each ciphertext format has its own function.

use sqlx::{MySql, mysql::MySqlArguments, query, query::Query};
use uuid::Uuid;

use crate::{
    ApiResult,
    database::Transaction,
    identity::{DELETED_ACCOUNT_NAME, Role, UserStatus},
    modules::{
        chat, files, labs, notifications, orders, patients, prescriptions, subscriptions, users,
    },
    sessions::end_user_sessions,
};

type Statement = Query<'static, MySql, MySqlArguments>;

pub async fn erase_account(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    role: Role,
) -> ApiResult<()> {
    end_user_sessions(transaction, user_id, None).await?;
    chat::delete_sent_messages(transaction, user_id).await?;
    match role {
        Role::Patient => erase_patient_account(transaction, user_id).await?,
        Role::Doctor | Role::Pharmacist => {
            execute_statements(transaction, build_professional_statements(user_id)).await?;
            prescriptions::erase_prescriber_address(transaction, user_id).await?;
        }
        Role::Admin => {}
    }
    delete_own_files(transaction, user_id, role).await?;
    notifications::delete_user_notifications(transaction, user_id).await?;
    execute_statements(transaction, build_identity_statements(user_id)).await?;
    users::set_user_status(transaction, user_id, UserStatus::Deleted).await
}

async fn erase_patient_account(transaction: &mut Transaction<'_>, user_id: Uuid) -> ApiResult<()> {
    subscriptions::cancel_subscriptions_of_user(transaction, user_id).await?;
    orders::erase_order_contact_details(transaction, user_id).await?;
    labs::erase_patient_lab_entries(transaction, user_id).await?;
    query!(
        "UPDATE appointments SET ciphertext = NULL WHERE user_id = ?",
        user_id
    )
    .execute(transaction.connection())
    .await?;

    let patient_ids = sqlx::query_scalar!(
        "SELECT id FROM patients WHERE owner_user_id = ? FOR UPDATE",
        user_id
    )
    .fetch_all(transaction.connection())
    .await?;
    for patient_id in patient_ids {
        execute_statements(
            transaction,
            build_self_entered_statements(patient_id, user_id),
        )
        .await?;
        patients::anonymize_patient(transaction, patient_id).await?;
    }
    Ok(())
}

/// A file that a doctor added to a patient's record belongs to that record, and stays.
async fn delete_own_files(
    transaction: &mut Transaction<'_>,
    user_id: Uuid,
    role: Role,
) -> ApiResult<()> {
    let file_ids = sqlx::query_scalar!(
        "SELECT id FROM files WHERE uploader_id = ? AND (? OR patient_id IS NULL)",
        user_id,
        role != Role::Doctor,
    )
    .fetch_all(transaction.connection())
    .await?;
    for file_id in file_ids {
        files::delete_file(transaction, file_id).await?;
    }
    Ok(())
}

fn build_self_entered_statements(patient_id: Uuid, author_id: Uuid) -> Vec<Statement> {
    [
        "DELETE FROM allergies WHERE patient_id = ? AND author_id = ?",
        "DELETE FROM dose_records WHERE patient_id = ? AND author_id = ?",
        "DELETE FROM family_history WHERE patient_id = ? AND author_id = ?",
        "DELETE FROM growth_entries WHERE patient_id = ? AND author_id = ?",
        "DELETE FROM lab_orders WHERE patient_id = ? AND author_id = ?",
        "DELETE FROM medications WHERE patient_id = ? AND author_id = ?",
        "DELETE FROM milestones WHERE patient_id = ? AND author_id = ?",
        "DELETE FROM no_allergy_declarations WHERE patient_id = ? AND author_id = ?",
        "DELETE FROM vitals WHERE patient_id = ? AND author_id = ?",
    ]
    .map(|sql| query(sql).bind(patient_id).bind(author_id))
    .into()
}

/// The profile rows stay, because past appointments and orders join them. An issued prescription
/// has its own copy of the prescriber's name and licence number.
fn build_professional_statements(user_id: Uuid) -> Vec<Statement> {
    vec![
        query!("DELETE FROM verifications WHERE user_id = ?", user_id),
        query!("DELETE FROM weekly_hours WHERE doctor_id = ?", user_id),
        query!("DELETE FROM blocked_dates WHERE doctor_id = ?", user_id),
        query!(
            "DELETE FROM doctor_search_terms WHERE doctor_id = ?",
            user_id
        ),
        query!(
            "UPDATE doctor_profiles
             SET licence_no = '', biography = '', clinic_address = NULL, city = NULL,
                gender = NULL, languages = '[]', experience_years = 0, fee = NULL,
                home_visit_fee = NULL
             WHERE user_id = ?",
            user_id,
        ),
        query!(
            "UPDATE pharmacy_profiles
             SET pharmacy_name = ?, licence_no = '', address = '', city = NULL, opening_hours = '',
                search_text = ''
             WHERE user_id = ?",
            DELETED_ACCOUNT_NAME,
            user_id,
        ),
    ]
}

fn build_identity_statements(user_id: Uuid) -> Vec<Statement> {
    vec![
        // The email must stay unique, and without an @ nobody can sign up with it first.
        query!(
            "UPDATE users SET name = ?, email = HEX(id), phone = '', password_hash = ''
             WHERE id = ?",
            DELETED_ACCOUNT_NAME,
            user_id,
        ),
        query!("DELETE FROM password_resets WHERE id = ?", user_id),
        query!("DELETE FROM suspensions WHERE user_id = ?", user_id),
        // An admin's typed reason can name the person.
        query!(
            "UPDATE users actor
             STRAIGHT_JOIN audit_entries entry ON entry.actor_id = actor.id
             LEFT JOIN appointments ON appointments.id = entry.target_id
             LEFT JOIN subscriptions ON subscriptions.id = entry.target_id
             SET entry.reason = NULL
             WHERE actor.role = 'admin' AND ? IN
                (target_id, appointments.user_id, appointments.doctor_id, subscriptions.user_id)",
            user_id,
        ),
    ]
}

async fn execute_statements(
    transaction: &mut Transaction<'_>,
    statements: Vec<Statement>,
) -> ApiResult<()> {
    for statement in statements {
        statement.execute(transaction.connection()).await?;
    }
    Ok(())
}
