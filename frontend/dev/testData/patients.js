const { createBookedPatient } = require('./prescriptions');
const { createDoctor } = require('./professionals');

/** `createBookedPatient`, with the ids that the record screens take. */
async function createTreatedPatient(api, details) {
  const { patient, doctor, appointment } = await createBookedPatient(api, details);
  return { patient, doctor, patientId: patient.user.patientId, appointmentId: appointment.id };
}

/** A patient that a new doctor created, with its claim code. `details` extends `POST /patients`. */
async function createUnclaimedPatient(api, details) {
  const doctor = await createDoctor(api);
  const { id: patientId } = await doctor.post('/patients', {
    name: 'Akbar Ali',
    dob: '1958-02-03',
    sex: 'male',
    allergies: [{ substance: 'Aspirin', reaction: 'Wheezing', severity: 'severe' }],
    ...details,
  });
  const { code } = await doctor.put(`/patients/${patientId}/claim-code`);
  return { doctor, patientId, code };
}

module.exports = { createTreatedPatient, createUnclaimedPatient };
