const { test: base } = require('./fixtures');

const test = base.extend({
  /** An admin's client. The published version is restored after the test. */
  versionAdmin: async ({ api }, use) => {
    const admin = await api.signInAs('admin');
    const originalVersion = await api.get('/app-version');
    await use(admin);
    await admin.put('/app-version', originalVersion);
  },
});

module.exports = { test };
