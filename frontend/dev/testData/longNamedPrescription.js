const { bookAppointment, getDateAhead } = require('./appointments');
const { LONG_NAMES } = require('./longNamedRecord');
const { placeOrder } = require('./orders');
const { buildItem, issuePrescription } = require('./prescriptions');
const { createDoctor, createPharmacist } = require('./professionals');

const ALLERGIES = ['Penicillin', 'Sulfamethoxazole and trimethoprim', 'Peanuts'].map(
  (substance) => ({ substance, reaction: 'Rash', severity: 'severe' }),
);
const ITEMS = [
  buildItem({ drug: 'Metformin hydrochloride extended release', dose: '1000 mg' }),
  buildItem({
    drug: 'Simvastatin',
    dose: '20 mg',
    directions: '',
    stopDate: getDateAhead(29),
    schedule: { type: 'daily', amounts: { night: 1 } },
  }),
];

async function createLongNamedPrescription(api) {
  const [patient, doctor] = await Promise.all([
    api.createPatient({ name: LONG_NAMES.patient, allergies: ALLERGIES }),
    createDoctor(api, { name: LONG_NAMES.doctor }),
  ]);
  const appointment = await bookAppointment(api, patient, doctor);
  const prescription = await issuePrescription(patient, doctor, {
    items: ITEMS,
    notes: 'Cut down on salt, and walk for 30 minutes a day.',
    refillCount: 1,
  });
  return { patient, doctor, appointment, prescription };
}

/** A delivery order at `received`. */
async function createLongNamedOrder(api) {
  const [prescribed, pharmacist] = await Promise.all([
    createLongNamedPrescription(api),
    createPharmacist(api, { pharmacyName: 'Al-Barakah Pharmaceuticals and Surgical Supplies' }),
  ]);
  const order = await placeOrder(
    { ...prescribed, pharmacist },
    { type: 'delivery', address: 'House 214-B, Street 17, Sector C, Bahria Town, Lahore' },
  );
  return { ...prescribed, pharmacist, order };
}

module.exports = { createLongNamedOrder, createLongNamedPrescription };
