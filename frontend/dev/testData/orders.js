const { buildItem, createPrescribedPatient } = require('./prescriptions');
const { createPharmacist } = require('./professionals');

/** A pickup order by default. `details` extends `POST /orders`. */
function placeOrder({ patient, pharmacist, prescription }, details) {
  return patient.post('/orders', {
    prescriptionId: prescription.id,
    pharmacyId: pharmacist.user.id,
    type: 'pickup',
    phone: '0321 7654321',
    hasConsented: true,
    ...details,
  });
}

/** A pickup order at `received`, with everyone in it. `details` extends the prescription. */
async function createOrder(api, details) {
  const [prescribed, pharmacist] = await Promise.all([
    createPrescribedPatient(api, details),
    createPharmacist(api),
  ]);
  const order = await placeOrder({ ...prescribed, pharmacist });
  return { ...prescribed, pharmacist, order };
}

/** The doctor replaces the fields of `overrides` in the prescription's only item. */
function editPrescribedItem(doctor, prescription, overrides) {
  return doctor.patch(`/prescriptions/${prescription.id}`, {
    version: prescription.version,
    items: [buildItem({ id: prescription.items[0].id, ...overrides })],
  });
}

module.exports = { createOrder, editPrescribedItem, placeOrder };
