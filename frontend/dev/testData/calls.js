const { bookAppointment, createParticipants, setServerTime } = require('./appointments');

/** Books a video visit, and moves the server's clock to its start. */
async function startVirtualAppointment(api, participants) {
  const { patient, doctor } = participants ?? (await createParticipants(api));
  const appointment = await bookAppointment(api, patient, doctor);
  await setServerTime(api, appointment.start);
  return { patient, doctor, appointmentId: appointment.id };
}

module.exports = { startVirtualAppointment };
