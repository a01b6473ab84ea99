const { startTurnServer } = require('./turnServer');
const { startVirtualAppointment } = require('../../dev/testData/calls');
const { startTestServer } = require('../../dev/testServer');
const { expectRemoteVideo, joinCall, readStats } = require('../support/calls');
const { expect, test: baseTest } = require('../support/fixtures');

const test = baseTest.extend({
  turnServer: [
    async ({}, use) => {
      const turnServer = await startTurnServer();
      await use(turnServer);
      await turnServer.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ turnServer }, use) => {
      const server = await startTestServer({
        NABZ_TURN_URLS: turnServer.url,
        NABZ_TURN_SECRET: turnServer.secret,
      });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

async function readSelectedCandidateTypes(page) {
  const stats = await readStats(page);
  const findById = (statsId) => stats.find(({ id }) => id === statsId);
  const pair = findById(stats.find(({ type }) => type === 'transport').selectedCandidatePairId);
  return [pair.localCandidateId, pair.remoteCandidateId].map((id) => findById(id).candidateType);
}

test("both participants decode the other's video through coturn", async ({ api, openApp }) => {
  const { patient, doctor, appointmentId } = await startVirtualAppointment(api);
  const patientPage = await openApp(patient);
  const doctorPage = await openApp(doctor);

  await joinCall(doctorPage, appointmentId, 'relay');
  await joinCall(patientPage, appointmentId, 'relay');

  await expectRemoteVideo(patientPage, 'Dr. Sara Khan');
  await expectRemoteVideo(doctorPage, 'Amna Riaz');
  expect(await readSelectedCandidateTypes(patientPage)).toEqual(['relay', 'relay']);
});
