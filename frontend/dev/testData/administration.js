const { randomUUID } = require('node:crypto');

const { bookAppointment, setServerTime } = require('./appointments');
const { createDoctor } = require('./professionals');
const { PASSWORD } = require('../testApi');

const LONG_NAME = 'Syeda Umm-e-Kulsoom Fatima Gardezi';
const REPORT_DELAY_MINUTES = 60;

/** A name that no other account in the test database has. */
function createUniqueName(firstName) {
  return `${firstName} ${randomUUID().slice(0, 6)}`;
}

function signInOnDevice(api, account, deviceName) {
  return api.post('/auth/login', { email: account.user.email, password: PASSWORD, deviceName });
}

async function publishFeedPost(api, post) {
  const admin = await api.signInAs('admin');
  return admin.post('/feed-posts', { title: 'Clinic notice', body: 'Text', ...post });
}

/** Leaves the server's clock after the visit, so only a test with its own server may call it. */
async function createReportedAppointment(api, patient) {
  const appointment = await bookAppointment(api, patient, await createDoctor(api));
  await setServerTime(api, appointment.start, REPORT_DELAY_MINUTES);
  await patient.post(`/appointments/${appointment.id}/report`, { reason: 'doctor_absent' });
  return appointment;
}

module.exports = {
  createReportedAppointment,
  createUniqueName,
  LONG_NAME,
  publishFeedPost,
  signInOnDevice,
};
