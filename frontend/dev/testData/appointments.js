const { createDoctor } = require('./professionals');

const DAY_MS = 86_400_000;
const PAKISTAN_OFFSET_MS = 5 * 3_600_000;

/** The `date` and `time` that clocks in Pakistan show, `dayCount` days from now. */
function getPakistanClock(dayCount = 0) {
  const isoString = new Date(Date.now() + PAKISTAN_OFFSET_MS + dayCount * DAY_MS).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}

function getDateAhead(dayCount) {
  return getPakistanClock(dayCount).date;
}

/** Video slots on Mondays at 10:00 and 10:30. */
const MONDAY_HOURS = [
  { weekday: 1, startTime: '10:00', endTime: '11:00', durationMin: 30, mode: 'virtual' },
];
/** The first Monday that is over 24 hours ahead, and the start of its 10:00 slot. */
const MONDAY = [2, 3, 4, 5, 6, 7, 8]
  .map(getDateAhead)
  .find((date) => new Date(date).getUTCDay() === 1);
const MONDAY_SLOT = `${MONDAY}T05:00:00Z`;

/** Amna Riaz and, unless `doctorOptions` names another, Dr. Sara Khan. */
async function createParticipants(api, doctorOptions) {
  const [patient, doctor] = await Promise.all([
    api.createPatient(),
    createDoctor(api, doctorOptions),
  ]);
  return { patient, doctor };
}

/** Names and fees that wrap on a narrow screen. */
async function createLongNamedParticipants(api, doctorOptions) {
  const patient = await api.createPatient({
    name: 'Muhammad Abdul Rehman Siddiqui',
    sex: 'male',
    allergies: [{ substance: 'Penicillin', reaction: 'Rash', severity: 'severe' }],
  });
  const doctor = await createDoctor(api, {
    name: 'Syeda Umm-e-Kulsoom Bukhari Naqvi',
    specialty: 'gastroenterology',
    fee: 12_500,
    homeVisitFee: 25_000,
    ...doctorOptions,
  });
  return { patient, doctor };
}

/** Moves the server's clock to `elapsedMinutes` after `instant`. */
function setServerTime(api, instant, elapsedMinutes = 0) {
  const offsetSeconds = Math.ceil((Date.parse(instant) - Date.now()) / 1000) + elapsedMinutes * 60;
  return api.put('/dev/clock', { offsetSeconds });
}

/** Makes the fake gateway report `status`, which is `paid` or `failed`. */
async function settlePayment(api, patient, paymentId, status = 'paid') {
  const { gatewayRef } = await patient.get(`/payments/${paymentId}`);
  await api.post(`/dev/charges/${gatewayRef}/callback`, { status });
}

async function listOpenStarts(patient, doctor, mode = 'virtual') {
  const range = `fromDate=${getDateAhead(0)}&toDate=${getDateAhead(30)}`;
  const { items } = await patient.get(
    `/doctors/${doctor.user.id}/open-slots?${range}&mode=${mode}`,
  );
  return items.map((slot) => slot.start);
}

/** Books `start`, or the doctor's next open slot. Other options extend `POST /appointments`. */
async function bookAppointment(api, patient, doctor, options = {}) {
  const { start, mode = 'virtual', isPaid = true, ...fields } = options;
  const { id, paymentId } = await patient.post('/appointments', {
    patientId: patient.user.patientId,
    doctorId: doctor.user.id,
    start: start ?? (await listOpenStarts(patient, doctor, mode))[0],
    mode,
    ...fields,
  });
  if (isPaid) await settlePayment(api, patient, paymentId);
  return patient.get(`/appointments/${id}`);
}

/** Buys the cheapest plan that includes home visits. */
async function buyPlan(api, patient) {
  const plan = (await patient.get('/plans')).items.find((item) => item.includesHomeVisit);
  const payment = await patient.post(`/plans/${plan.id}/purchases`);
  await settlePayment(api, patient, payment.id);
}

/** Buys a plan, and requests a visit for tomorrow between 4 and 7 pm. */
async function requestHomeVisit(api, patient, doctor) {
  await buyPlan(api, patient);
  return patient.post('/home-visits', {
    patientId: patient.user.patientId,
    doctorId: doctor.user.id,
    address: 'House 42, Model Town',
    reason: 'Swollen ankles for three days, cannot travel.',
    windowStart: `${getDateAhead(1)}T16:00:00+05:00`,
    windowEnd: `${getDateAhead(1)}T19:00:00+05:00`,
  });
}

module.exports = {
  bookAppointment,
  buyPlan,
  createLongNamedParticipants,
  createParticipants,
  getDateAhead,
  getPakistanClock,
  listOpenStarts,
  MONDAY,
  MONDAY_HOURS,
  MONDAY_SLOT,
  requestHomeVisit,
  setServerTime,
  settlePayment,
};
