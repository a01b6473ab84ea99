const { buildTestServer, startTestServer } = require('../dev/testServer');

module.exports = async () => {
  // Far from Pakistan, so that a date calculated in the phone's zone fails its test.
  process.env.TZ = 'America/Toronto';
  buildTestServer();
  globalThis.testServer = await startTestServer();
  process.env.NABZ_TEST_API_URL = globalThis.testServer.url;
};
