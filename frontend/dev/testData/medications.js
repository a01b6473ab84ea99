const { buildItem } = require('./prescriptions');

const PAKISTAN_OFFSET_MS = 5 * 3_600_000;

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
  const pakistanTime = new Date(Date.now() + PAKISTAN_OFFSET_MS).toISOString();
  const medication = await addMedication(patient, {
    startDate: pakistanTime.slice(0, 10),
    schedule: { type: 'daily', amounts: { noon: 1 } },
    ...overrides,
  });
  await moveReminders(patient, medication, { noon: pakistanTime.slice(11, 16) });
  return medication;
}

module.exports = { addDueMedication, addMedication, moveReminders };
