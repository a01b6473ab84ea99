/** Arranges test data through the HTTP API, for Jest and Playwright. */
const { randomUUID } = require('node:crypto');

const axios = require('axios');

const accounts = require('../../backend/dev/accounts.json');

const PASSWORD = accounts[0].password;

/** Each method resolves to the response body, and rejects on an error status. */
function createTestClient(baseURL, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = axios.create({
    baseURL,
    headers,
    adapter: 'http',
    proxy: false,
    validateStatus: null,
  });
  const createMethod = (method) => async (url, data) => {
    const response = await client.request({ method, url, data });
    if (response.status >= 400) {
      throw new Error(
        `${method} ${url} returned ${response.status}: ${JSON.stringify(response.data)}`,
      );
    }
    return response.data;
  };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

/** An anonymous client. The accounts that it returns are clients with a `token` and a `user`. */
function createTestApi(url) {
  const anonymous = createTestClient(url);
  const toAccount = ({ token, user }) => ({ ...createTestClient(url, token), token, user });

  async function signIn(email) {
    return toAccount(await anonymous.post('/auth/login', { email, password: PASSWORD }));
  }

  /** The first seeded account with this role and status. Tests only read its data. */
  function signInAs(role, status = 'active') {
    return signIn(
      accounts.find((account) => account.role === role && account.status === status).email,
    );
  }

  async function signUp(role, name) {
    const nameParts = name.toLowerCase().match(/[a-z]+/g) ?? [];
    const email = `${[...nameParts, randomUUID().slice(0, 8)].join('.')}@example.com`;
    return toAccount(
      await anonymous.post('/auth/signup', {
        role,
        name,
        email,
        phone: '03001234567',
        password: PASSWORD,
      }),
    );
  }

  /** A new patient account that has finished onboarding. `details` extends `POST /patients`. */
  async function createPatient({ name = 'Amna Riaz', ...details } = {}) {
    const account = await signUp('patient', name);
    await account.post('/patients', { name, dob: '1990-04-12', sex: 'female', ...details });
    return { ...account, user: await account.get('/me') };
  }

  return { ...anonymous, url, signIn, signInAs, signUp, createPatient };
}

module.exports = { createTestApi, PASSWORD };
