import { formatCourseDates, formatDoseSchedule, formatMedicationName } from './medicationText';

test.each([
  [
    { schedule: { type: 'daily', amounts: { morning: 1, night: 1 } }, mealTiming: 'after_food' },
    '1 tablet morning and night, daily, after food.',
    'روزانہ صبح اور رات، ہر بار 1 گولی، کھانے کے بعد۔',
  ],
  [
    { schedule: { type: 'daily', amounts: { morning: 2, night: 0.5 } } },
    '2 tablets in the morning and 0.5 tablet at night, daily.',
    'روزانہ صبح 2 گولیاں اور رات 0.5 گولی۔',
  ],
  [
    { schedule: { type: 'weekdays', weekdays: [4, 1], amounts: { noon: 1 } }, doseUnit: 'capsule' },
    '1 capsule at noon, on Monday and Thursday only.',
    'صرف پیر اور جمعرات کو دوپہر 1 کیپسول۔',
  ],
  [
    {
      schedule: { type: 'every_n_days', intervalDays: 3, amounts: { evening: 2 } },
      doseUnit: 'drop',
    },
    '2 drops in the evening, every 3 days.',
    'ہر 3 دن میں ایک دن، شام 2 قطرے۔',
  ],
  [
    { schedule: { type: 'every_n_hours', intervalHours: 8, amount: 5 }, doseUnit: 'ml' },
    '5 ml every 8 hours.',
    'ہر 8 گھنٹے بعد 5 ملی لیٹر۔',
  ],
  [
    { schedule: { type: 'as_needed', amount: 2 }, doseUnit: 'puff' },
    '2 puffs when needed.',
    'ضرورت پڑنے پر 2 پف۔',
  ],
  [{ schedule: null, frequency: 'If BP < 90' }, 'If BP < 90', 'If BP < 90'],
])('formats %j in English and Urdu', (medication, expectedEnglish, expectedUrdu) => {
  expect(formatDoseSchedule(medication, 'en')).toBe(expectedEnglish);
  expect(formatDoseSchedule(medication, 'ur')).toBe(expectedUrdu);
});

test('does not repeat a dose that the drug name includes', () => {
  expect(formatMedicationName({ drug: 'Klaricid 500 MG', dose: '500 mg' })).toBe(
    'Klaricid 500\u00A0MG',
  );
});

test('names both years of a course that spans them', () => {
  expect(formatCourseDates({ startDate: '2026-12-28', stopDate: '2027-01-03' })).toBe(
    '28 Dec 2026 to 3 Jan 2027',
  );
});
