/** Rules of the structured dose schedule. The server's `timetable.rs` expands it the same way. */
import { addDaysToDate, countDaysBetween, getWeekday } from '@/utils/dates';
import { normalizeDigits, parseTypedNumber } from '@/utils/typedInput';

export const DAY_PERIODS = ['morning', 'noon', 'evening', 'night'];
export const DOSE_UNITS = ['tablet', 'capsule', 'ml', 'drop', 'puff', 'unit'];
export const MEAL_TIMINGS = ['before_food', 'with_food', 'after_food', 'empty_stomach'];
export const SCHEDULE_TYPES = ['daily', 'weekdays', 'every_n_days', 'every_n_hours', 'as_needed'];

const DEFAULT_MORNING_HOUR = 8;
const MAX_CALCULATED_COURSE_DAYS = 366;
const FRACTIONS = { '½': 0.5, '1/2': 0.5, '¼': 0.25, '1/4': 0.25, '¾': 0.75, '3/4': 0.75 };
const PRESET_ALIASES = { BID: 'BD', TID: 'TDS', QDS: 'QID', PRN: 'SOS' };

function createDailySchedule(morning, noon, evening, night) {
  return { type: 'daily', amounts: { morning, noon, evening, night } };
}

export const SCHEDULE_PRESETS = {
  OD: createDailySchedule(1, 0, 0, 0),
  BD: createDailySchedule(1, 0, 0, 1),
  TDS: createDailySchedule(1, 1, 0, 1),
  QID: createDailySchedule(1, 1, 1, 1),
  HS: createDailySchedule(0, 0, 0, 1),
  SOS: { type: 'as_needed', amount: 1 },
};

/** The periods of the day that have a dose. */
export function listDosePeriods(schedule) {
  return DAY_PERIODS.filter((period) => schedule?.amounts?.[period] > 0);
}

/** The amount of each dose of a day. `schedule` may be null. */
export function listDoseAmounts(schedule) {
  const amounts = schedule?.amounts ? Object.values(schedule.amounts) : [schedule?.amount];
  return amounts.filter((amount) => amount > 0);
}

/** The preset `name` with `amount` at each of its doses. */
export function createPresetSchedule(name, amount) {
  const preset = SCHEDULE_PRESETS[name];
  if (!preset.amounts) return { ...preset, amount };
  return createDailySchedule(...DAY_PERIODS.map((period) => preset.amounts[period] * amount));
}

/** The preset with the same type and periods, whatever the amounts. */
export function findPresetName(schedule) {
  const getSignature = (candidate) => [candidate?.type, ...listDosePeriods(candidate)].join();
  return Object.keys(SCHEDULE_PRESETS).find(
    (name) => getSignature(SCHEDULE_PRESETS[name]) === getSignature(schedule),
  );
}

/** Reads `2`, `.5`, `½` or `1/2`. Empty text is 0, and any other text is NaN. */
export function parseDoseAmount(value) {
  const text = normalizeDigits(String(value ?? ''));
  if (text === '') return 0;
  return Object.hasOwn(FRACTIONS, text) ? FRACTIONS[text] : parseTypedNumber(text);
}

/** The schedule that `BD` or `1+0+1` stands for. Any other text is null: times are not guessed. */
export function parseFrequencyText(text) {
  const normalized = normalizeDigits(text).toUpperCase();
  const abbreviation = normalized.replace(/[.\s]/g, '');
  const preset = SCHEDULE_PRESETS[PRESET_ALIASES[abbreviation] ?? abbreviation];
  if (preset) return preset;

  const terms = normalized.split('+').map((term) => term.trim());
  const amounts = terms.map(parseDoseAmount);
  const isValid =
    !terms.includes('') &&
    amounts.every((amount) => amount >= 0) &&
    amounts.some((amount) => amount > 0);
  if (!isValid) return null;
  if (amounts.length === 3) return createDailySchedule(amounts[0], amounts[1], 0, amounts[2]);
  return amounts.length === 4 ? createDailySchedule(...amounts) : null;
}

/** The prescriber's notation, such as `1+0+0+1`. It is stored as the `frequency` text. */
export function toFrequencyText(schedule) {
  if (schedule.type === 'as_needed') return `${schedule.amount} SOS`;
  if (schedule.type === 'every_n_hours') return `${schedule.amount} q${schedule.intervalHours}h`;
  const amounts = DAY_PERIODS.map((period) => schedule.amounts[period] ?? 0).join('+');
  if (schedule.type === 'weekdays') return `${amounts} ${schedule.weekdays.length}x/week`;
  return schedule.type === 'every_n_days' ? `${amounts} q${schedule.intervalDays}d` : amounts;
}

/** The number of dose days in the course, or of doses on an hourly schedule. */
function countRepetitions(schedule, startDate, dayCount) {
  switch (schedule.type) {
    case 'weekdays':
      return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index)).filter(
        (date) => schedule.weekdays.includes(getWeekday(date)),
      ).length;
    case 'every_n_days':
      return Math.ceil(dayCount / schedule.intervalDays);
    case 'every_n_hours': {
      const firstHour = DEFAULT_MORNING_HOUR % schedule.intervalHours;
      return Math.ceil((dayCount * 24 - firstHour) / schedule.intervalHours);
    }
    default:
      return dayCount;
  }
}

/** The whole units that the course uses, or null when the prescriber must type the quantity. */
export function calculateQuantity({ schedule, startDate, stopDate }) {
  if (!schedule || schedule.type === 'as_needed' || !startDate || !stopDate) return null;
  const dayCount = countDaysBetween(startDate, stopDate) + 1;
  if (dayCount < 1 || dayCount > MAX_CALCULATED_COURSE_DAYS) return null;

  const amounts = listDoseAmounts(schedule);
  const hundredths = amounts.reduce((sum, amount) => sum + Math.round(amount * 100), 0);
  const quantity = Math.ceil((hundredths * countRepetitions(schedule, startDate, dayCount)) / 100);
  return Number.isFinite(quantity) && quantity > 0 ? quantity : null;
}
