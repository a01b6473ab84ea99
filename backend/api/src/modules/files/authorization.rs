use uuid::Uuid;

use super::models::FileRow;
use crate::{
    ApiResult, RecordType,
    access::{
        authorize_authored_record_access, authorize_patient_access, build_access_denied_error,
    },
    audit::{AuditAction::Read, NewAuditEntry, write_audit_entry},
    database::Context,
    identity::{CurrentUser, Role, UserStatus},
};

pub async fn authorize_download(
    context: &mut Context,
    user: &CurrentUser,
    file: &FileRow,
) -> ApiResult<()> {
    let is_allowed = match (file.parent_type, file.parent_id, file.patient_id) {
        (Some(RecordType::Verification), Some(user_id), _) if user.role == Role::Admin => {
            let entry = NewAuditEntry::new(user.id, Read, RecordType::Verification, user_id);
            write_audit_entry(context, entry).await?;
            true
        }
        (None | Some(RecordType::Verification), ..) => file.uploader_id == user.id,
        _ if user.status != UserStatus::Active => false,
        (Some(RecordType::Patient), _, Some(patient_id)) => {
            authorize_patient_access(context, user, patient_id, Read, RecordType::File).await?;
            true
        }
        (Some(RecordType::LabOrder), Some(lab_order_id), Some(patient_id)) => {
            let author_id = find_lab_order_author_id(context, lab_order_id).await?;
            authorize_authored_record_access(
                context,
                user,
                patient_id,
                author_id,
                Read,
                RecordType::LabOrder,
            )
            .await?;
            true
        }
        (Some(RecordType::Thread), Some(thread_id), _) => {
            is_thread_member(context, thread_id, user.id).await?
        }
        _ => false,
    };
    if is_allowed {
        Ok(())
    } else {
        Err(build_access_denied_error(RecordType::File))
    }
}

async fn find_lab_order_author_id(
    context: &mut Context,
    lab_order_id: Uuid,
) -> ApiResult<Option<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT author_id FROM lab_orders WHERE id = ?",
        lab_order_id
    );
    Ok(query.fetch_optional(context.connection()).await?)
}

async fn is_thread_member(
    context: &mut Context,
    thread_id: Uuid,
    user_id: Uuid,
) -> ApiResult<bool> {
    let query = sqlx::query!(
        "SELECT user_id FROM thread_members WHERE thread_id = ? AND user_id = ?",
        thread_id,
        user_id
    );
    Ok(query.fetch_optional(context.connection()).await?.is_some())
}
