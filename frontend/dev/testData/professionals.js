const { randomInt } = require('node:crypto');

const { SAMPLE_LICENCE, uploadSampleFile } = require('./files');

const LICENCE_DETAILS_BY_ROLE = {
  doctor: { specialty: 'cardiology' },
  pharmacist: { pharmacyName: 'Shifa Chemists', address: '8 Mall Road', city: 'lahore' },
};

/** The same hours on every weekday. */
function buildDailyHours({
  startTime = '00:00',
  endTime = '24:00',
  durationMin = 30,
  mode = 'virtual',
} = {}) {
  return [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    startTime,
    endTime,
    durationMin,
    mode,
  }));
}

/** A new professional whose licence waits for an admin. */
async function createPendingProfessional(api, role, { name = 'Sara Khan', ...licence } = {}) {
  const account = await api.signUp(role, name);
  const file = await uploadSampleFile(api, account, { file: SAMPLE_LICENCE, label: 'Licence' });
  await account.put('/me/verification', {
    licenceNo: `${randomInt(100_000, 1_000_000)}-P`,
    licenceFileId: file.id,
    ...LICENCE_DETAILS_BY_ROLE[role],
    ...licence,
  });
  return account;
}

async function createVerifiedProfessional(api, role, details) {
  const account = await createPendingProfessional(api, role, details);
  const admin = await api.signInAs('admin');
  await admin.post(`/verifications/${account.user.id}/approve`, { version: 1 });
  return { ...account, user: await account.get('/me') };
}

/** A new verified doctor. By default they offer every mode, around the clock. */
async function createDoctor(api, options = {}) {
  const {
    name = 'Sara Khan',
    specialty = 'cardiology',
    hours = [...buildDailyHours(), ...buildDailyHours({ mode: 'clinic' })],
    ...profile
  } = options;
  const doctor = await createVerifiedProfessional(api, 'doctor', { name, specialty });
  await doctor.put('/me/doctor-profile', {
    fee: 2000,
    homeVisitFee: 4000,
    modes: ['virtual', 'clinic', 'home'],
    gender: 'female',
    city: 'lahore',
    clinicAddress: '14 Main Boulevard, Gulberg',
    languages: ['urdu', 'english'],
    experienceYears: 8,
    ...profile,
  });
  await doctor.put('/me/weekly-hours', { items: hours });
  return doctor;
}

async function createPharmacist(api, details) {
  const pharmacist = await createVerifiedProfessional(api, 'pharmacist', {
    name: 'Asad Mahmood',
    ...details,
  });
  await pharmacist.put('/me/pharmacy-profile', { offersDelivery: true, openingHours: '' });
  return pharmacist;
}

module.exports = {
  buildDailyHours,
  createDoctor,
  createPendingProfessional,
  createPharmacist,
  createVerifiedProfessional,
};
