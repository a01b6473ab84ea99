const { bookAppointment, getDateAhead } = require('./appointments');
const { SAMPLE_IMAGE, uploadSampleFile } = require('./files');
const { issuePrescription } = require('./prescriptions');
const { createDoctor } = require('./professionals');

const LONG_NAMES = {
  patient: 'Syeda Umm-e-Kulsoom Fatima Gardezi',
  child: 'Syed Muhammad Abdul Rehman Gardezi',
  doctor: 'Sahibzadi Mehr-un-Nisa Khan Yousafzai',
};
const ALLERGIES = [
  {
    substance: 'Sulfamethoxazole and trimethoprim',
    reaction: 'Swelling of the face and lips, with trouble breathing',
    severity: 'severe',
  },
  { substance: 'Dust', reaction: '', severity: 'mild' },
];
const FAMILY_HISTORY = [
  { relation: 'grandmother', condition: 'Familial hypercholesterolaemia with early heart disease' },
  { relation: 'father', condition: 'Diabetes' },
];
const LAB_VALUES = [
  {
    name: 'Mean corpuscular haemoglobin concentration',
    value: '29.4',
    unit: 'g/dL',
    range: { low: 32, high: 36 },
  },
  {
    name: 'Platelets',
    value: '250000',
    unit: 'cells/microlitre',
    range: { low: 150_000, high: 400_000 },
  },
  { name: 'Film', value: 'Hypochromic microcytic cells' },
];

/** A patient with a child, a treating doctor and every type of record, all with long names. */
async function createLongNamedRecord(api) {
  const [patient, doctor] = await Promise.all([
    api.createPatient({
      name: LONG_NAMES.patient,
      bloodGroup: 'AB+',
      allergies: ALLERGIES,
      familyHistory: FAMILY_HISTORY,
    }),
    createDoctor(api, { name: LONG_NAMES.doctor }),
  ]);
  const { patientId } = patient.user;
  const recordUrl = `/patients/${patientId}`;
  const uploadFile = async (options) => (await uploadSampleFile(api, patient, options)).id;

  await patient.post('/patients', { name: LONG_NAMES.child, dob: getDateAhead(-400), sex: 'male' });
  const { id: appointmentId } = await bookAppointment(api, patient, doctor);
  await doctor.put(`/appointments/${appointmentId}/note`, {
    complaint: 'Tired and short of breath on the stairs for two months',
    diagnosis: 'Iron deficiency anaemia, probably from heavy periods',
    advice:
      'Take the iron on an empty stomach, and not with tea. Come back sooner if you feel faint.',
    followUpDate: getDateAhead(30),
  });
  await issuePrescription(patient, doctor);
  await doctor.post(`${recordUrl}/lab-orders`, {
    testName: 'Serum ferritin and total iron-binding capacity',
    instructions: 'Fast for 10 hours, and take no iron tablet that morning.',
  });
  await patient.post(`${recordUrl}/lab-results`, {
    testName: 'Complete blood count with peripheral film',
    resultValues: LAB_VALUES,
    fileIds: [await uploadFile()],
  });
  await patient.post(`${recordUrl}/vitals`, {
    type: 'bp',
    value: 182,
    diastolic: 110,
    unit: 'mmHg',
    takenAt: new Date().toISOString(),
  });
  await patient.post(`${recordUrl}/files`, {
    fileId: await uploadFile({
      file: SAMPLE_IMAGE,
      label: 'Resting ECG from the cardiology institute, second opinion',
    }),
  });
  return { patient, doctor, patientId, appointmentId };
}

module.exports = { createLongNamedRecord, LONG_NAMES };
