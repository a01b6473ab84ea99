use chrono::TimeDelta;
use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    models::{Appointment, Interval},
    queries::{ListCriteria, list_matching_appointments},
    service::redact_for_user,
};
use crate::{
    ApiResult, RecordType,
    audit::{AuditAction, NewAuditEntry, write_audit_entry},
    database::Context,
    http::{Page, PageQuery, TimeCursor},
    identity::{CurrentUser, Role},
    time::get_start_of_day,
};

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AppointmentScope {
    /// Confirmed visits that have not ended, live holds and live home requests. Soonest first.
    Upcoming,
    /// The upcoming ones that are confirmed.
    Confirmed,
    /// The upcoming home visits that await the doctor's answer or the patient's payment.
    HomeRequests,
    /// Paid visits that start today in Pakistan, in order.
    Today,
    /// Everything that is not upcoming, except abandoned holds. Latest first.
    Past,
}

#[derive(Default, Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct AppointmentFilter {
    /// Without it, every appointment is listed, latest first.
    #[param(inline)]
    pub scope: Option<AppointmentScope>,
    pub patient_id: Option<Uuid>,
}

/// The appointments of a patient account or of a doctor. A doctor's read is audited.
pub async fn list_appointments(
    context: &mut Context,
    user: &CurrentUser,
    filter: &AppointmentFilter,
    page: &PageQuery,
) -> ApiResult<Page<Appointment>> {
    if user.role == Role::Doctor {
        let entry =
            NewAuditEntry::new(user.id, AuditAction::Read, RecordType::Appointment, user.id);
        write_audit_entry(context, entry).await?;
    }
    let criteria = build_criteria(context, user, filter);
    list_matching_appointments(context, user, &criteria, page)
        .await?
        .try_map(|appointment| Ok(redact_for_user(appointment, user)))
}

fn build_criteria(
    context: &Context,
    user: &CurrentUser,
    filter: &AppointmentFilter,
) -> ListCriteria {
    let all = ListCriteria {
        start_range: Interval {
            start: TimeCursor::MIN.at.and_utc(),
            end: TimeCursor::MAX.at.and_utc(),
        },
        statuses: "requested,confirmed,completed,cancelled,no_show",
        is_upcoming: None,
        includes_unpaid_holds: user.role == Role::Patient,
        patient_id: filter.patient_id,
        is_ascending: false,
    };
    let upcoming = ListCriteria {
        // No visit or preferred window lasts a day.
        start_range: Interval {
            start: context.now() - TimeDelta::days(1),
            ..all.start_range
        },
        is_upcoming: Some(true),
        is_ascending: true,
        ..all
    };
    match filter.scope {
        None => all,
        Some(AppointmentScope::Upcoming) => upcoming,
        Some(AppointmentScope::Confirmed) => ListCriteria {
            statuses: "confirmed",
            ..upcoming
        },
        Some(AppointmentScope::HomeRequests) => ListCriteria {
            statuses: "requested",
            includes_unpaid_holds: false,
            ..upcoming
        },
        Some(AppointmentScope::Today) => ListCriteria {
            start_range: Interval::from_duration(get_start_of_day(context.today()), 24 * 60),
            statuses: "confirmed,completed,no_show",
            is_ascending: true,
            ..all
        },
        Some(AppointmentScope::Past) => ListCriteria {
            is_upcoming: Some(false),
            includes_unpaid_holds: false,
            ..all
        },
    }
}
