use chrono::{DateTime, Days, NaiveDate, NaiveTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::to_instant;

const AMOUNT_RANGE: std::ops::RangeInclusive<f64> = 0.01..=500.0;
const TIME_FORMAT: &str = "%H:%M";

#[derive(Clone, Copy)]
pub enum DayPeriod {
    Morning,
    Noon,
    Evening,
    Night,
}

/// The amount at each period of a day, in the medication's `doseUnit`. Zero means no dose.
#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(default, deny_unknown_fields)]
pub struct DoseAmounts {
    pub morning: f64,
    pub noon: f64,
    pub evening: f64,
    pub night: f64,
}

impl DoseAmounts {
    pub fn list_nonzero(&self) -> impl Iterator<Item = (DayPeriod, f64)> + use<> {
        [
            (DayPeriod::Morning, self.morning),
            (DayPeriod::Noon, self.noon),
            (DayPeriod::Evening, self.evening),
            (DayPeriod::Night, self.night),
        ]
        .into_iter()
        .filter(|(_, amount)| *amount != 0.0)
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum DoseSchedule {
    Daily {
        #[garde(custom(validate_amounts))]
        amounts: DoseAmounts,
    },
    Weekdays {
        /// 0 is Sunday.
        #[garde(length(min = 1, max = 7), inner(range(max = 6)))]
        weekdays: Vec<u32>,
        #[garde(custom(validate_amounts))]
        amounts: DoseAmounts,
    },
    /// Counted from the start date.
    EveryNDays {
        #[serde(rename = "intervalDays")]
        #[garde(range(min = 2, max = 365))]
        interval_days: u32,
        #[garde(custom(validate_amounts))]
        amounts: DoseAmounts,
    },
    /// Counted in both directions from the morning reminder time of the start date.
    EveryNHours {
        #[serde(rename = "intervalHours")]
        #[garde(range(min = 1, max = 72))]
        interval_hours: u32,
        #[garde(custom(validate_amount))]
        amount: f64,
    },
    AsNeeded {
        #[garde(custom(validate_amount))]
        amount: f64,
    },
}

fn validate_amount(amount: &f64, _: &()) -> garde::Result {
    let hundredths = amount * 100.0;
    if AMOUNT_RANGE.contains(amount) && (hundredths - hundredths.round()).abs() < 1e-6 {
        return Ok(());
    }
    Err(garde::Error::new(format!(
        "amount is not a multiple of 0.01 in {AMOUNT_RANGE:?}"
    )))
}

fn validate_amounts(amounts: &DoseAmounts, _: &()) -> garde::Result {
    if amounts.list_nonzero().next().is_none() {
        return Err(garde::Error::new("every amount is zero"));
    }
    amounts
        .list_nonzero()
        .try_for_each(|(_, amount)| validate_amount(&amount, &()))
}

/// `HH:mm` in Pakistan time.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String)]
pub struct ReminderTime(NaiveTime);

impl TryFrom<String> for ReminderTime {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        NaiveTime::parse_from_str(&text, TIME_FORMAT)
            .map(Self)
            .map_err(|_| "time is not in the format HH:mm")
    }
}

impl From<ReminderTime> for String {
    fn from(time: ReminderTime) -> Self {
        time.0.format(TIME_FORMAT).to_string()
    }
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
pub struct ReminderTimes {
    morning: ReminderTime,
    noon: ReminderTime,
    evening: ReminderTime,
    night: ReminderTime,
}

impl ReminderTimes {
    pub fn get_time(&self, period: DayPeriod) -> NaiveTime {
        match period {
            DayPeriod::Morning => self.morning.0,
            DayPeriod::Noon => self.noon.0,
            DayPeriod::Evening => self.evening.0,
            DayPeriod::Night => self.night.0,
        }
    }

    /// A night time before the morning time is after midnight, so it falls on the next day.
    pub fn get_instant(&self, period: DayPeriod, date: NaiveDate) -> DateTime<Utc> {
        let time = self.get_time(period);
        match period {
            DayPeriod::Night if time < self.morning.0 => to_instant(date + Days::new(1), time),
            _ => to_instant(date, time),
        }
    }
}

impl Default for ReminderTimes {
    fn default() -> Self {
        let [morning, noon, evening, night] = [8, 14, 18, 22].map(|hour| {
            ReminderTime(NaiveTime::from_hms_opt(hour, 0, 0).expect("hour is below 24"))
        });
        Self {
            morning,
            noon,
            evening,
            night,
        }
    }
}
