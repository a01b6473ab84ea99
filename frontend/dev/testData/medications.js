const { getPakistanClock } = require('./appointments');
const { buildItem } = require('./prescriptions');

function getMedicationsPath(patient) {
  return `/patients/${patient.user.patientId}/medications`;
}

/** The patient enters `buildItem(overrides)` themselves. */
function addMedication(patient, overrides) {
  return patient.post(getMedicationsPath(patient), buildItem(overrides));
}

/** `times` maps a period to `HH:mm`. */
function moveReminders(patient, medication, times) {
  return patient.put(`${getMedicationsPath(patient)}/${medication.id}/reminder-times`, {
    ...medication.reminderTimes,
    ...times,
  });
}

/** Adds a medication whose only daily dose is due in the current minute. */
async function addDueMedication(patient, overrides) {
  const { date, time } = getPakistanClock();
  const medication = await addMedication(patient, {
    startDate: date,
    schedule: { type: 'daily', amounts: { noon: 1 } },
    ...overrides,
  });
  await moveReminders(patient, medication, { noon: time });
  return medication;
}

module.exports = { addDueMedication, addMedication, moveReminders };
