const { bookAppointment, getDateAhead } = require('./appointments');
const { createDoctor } = require('./professionals');

/** Metformin 500 mg, one tablet morning and night, for seven days from today. */
function buildItem(overrides) {
  return {
    drug: 'Metformin',
    dose: '500 mg',
    frequency: '1+0+0+1',
    directions: 'Take with a full glass of water.',
    startDate: getDateAhead(0),
    stopDate: getDateAhead(6),
    schedule: { type: 'daily', amounts: { morning: 1, night: 1 } },
    mealTiming: 'after_food',
    ...overrides,
  };
}

/** `doctor` needs a confirmed appointment with `patient`. `details` extends the request. */
function issuePrescription(patient, doctor, details) {
  return doctor.post(`/patients/${patient.user.patientId}/prescriptions`, {
    items: [buildItem()],
    ...details,
  });
}

/** A new patient and doctor with a confirmed appointment. `patientDetails` extends `POST /patients`. */
async function createBookedPatient(api, patientDetails) {
  const [patient, doctor] = await Promise.all([
    api.createPatient(patientDetails),
    createDoctor(api),
  ]);
  return { patient, doctor, appointment: await bookAppointment(api, patient, doctor) };
}

async function createPrescribedPatient(api, { patientDetails, ...details } = {}) {
  const booked = await createBookedPatient(api, patientDetails);
  return {
    ...booked,
    prescription: await issuePrescription(booked.patient, booked.doctor, details),
  };
}

/** A prescription that renews an open-ended one from tomorrow. */
async function createRenewal(api) {
  const item = buildItem({ startDate: getDateAhead(-30), stopDate: null, quantity: 60 });
  const { patient, doctor, prescription } = await createPrescribedPatient(api, { items: [item] });
  const renewedItemId = prescription.items[0].id;
  const items = [{ ...item, startDate: getDateAhead(1), renewedItemId }];
  return { doctor, renewal: await issuePrescription(patient, doctor, { items }) };
}

module.exports = {
  buildItem,
  createBookedPatient,
  createPrescribedPatient,
  createRenewal,
  issuePrescription,
};
