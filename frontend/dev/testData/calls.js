const { bookAppointment } = require('./appointments');
const { createDoctor } = require('./professionals');

/** Books Amna Riaz with Dr. Sara Khan, and moves the server's clock to the start of the visit. */
async function startVirtualAppointment(api) {
  const patient = await api.createPatient();
  const doctor = await createDoctor(api);
  const appointment = await bookAppointment(api, patient, doctor);
  const offsetSeconds = Math.ceil((Date.parse(appointment.start) - Date.now()) / 1000);
  await api.put('/dev/clock', { offsetSeconds });
  return { patient, doctor, appointmentId: appointment.id };
}

module.exports = { startVirtualAppointment };
