use std::ops::Range;

use chrono::{DateTime, Datelike, Days, Months, NaiveDate, Utc, Weekday};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    modules::{appointments::AppointmentStatus, doctors::AppointmentMode},
    validation::validate_year,
};

/// A calendar period in Pakistan time. A week starts on Monday.
#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum EarningsPeriod {
    Week,
    #[default]
    Month,
    Year,
}

impl EarningsPeriod {
    /// The start of the bucket after the one that starts on `date`.
    pub fn get_next_bucket_start(self, date: NaiveDate) -> NaiveDate {
        match self {
            Self::Week | Self::Month => date + Days::new(1),
            Self::Year => date + Months::new(1),
        }
    }
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct EarningsQuery {
    #[garde(skip)]
    #[serde(default)]
    #[param(inline)]
    pub period: EarningsPeriod,
    /// Any date in the period. Today by default.
    #[garde(inner(custom(validate_year)))]
    date: Option<NaiveDate>,
}

impl EarningsQuery {
    pub fn get_date_range(&self, today: NaiveDate) -> Range<NaiveDate> {
        let date = self.date.unwrap_or(today);
        match self.period {
            EarningsPeriod::Week => {
                let start = date.week(Weekday::Mon).first_day();
                start..start + Days::new(7)
            }
            EarningsPeriod::Month => {
                let start = date - Days::new(date.day0().into());
                start..start + Months::new(1)
            }
            EarningsPeriod::Year => {
                let start = date - Days::new(date.ordinal0().into());
                start..start + Months::new(12)
            }
        }
    }
}

pub struct DailyEarnings {
    pub date: NaiveDate,
    pub consultation_count: i64,
    pub gross_paisa: i64,
    pub platform_fee_paisa: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Earnings {
    pub from_date: NaiveDate,
    /// Inclusive.
    pub to_date: NaiveDate,
    pub consultation_count: i64,
    pub gross_paisa: i64,
    pub platform_fee_paisa: i64,
    pub net_paisa: i64,
    /// One for each day of a week or a month, and for each month of a year.
    pub buckets: Vec<EarningsBucket>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EarningsBucket {
    pub from_date: NaiveDate,
    pub net_paisa: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaidConsultation {
    /// The appointment's id.
    pub id: Uuid,
    pub patient_name: String,
    pub start: DateTime<Utc>,
    pub mode: AppointmentMode,
    pub status: AppointmentStatus,
    pub gross_paisa: i64,
    pub net_paisa: i64,
}
