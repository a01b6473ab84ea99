/** Every screen, under each audience that has its own view of it, for Jest and Playwright. */
const { bookAppointment, buyPlan, getDateAhead } = require('./testData/appointments');
const { sendMessages } = require('./testData/chat');
const { SAMPLE_IMAGE, uploadSampleFile } = require('./testData/files');
const { addMedication } = require('./testData/medications');
const { createOrder } = require('./testData/orders');
const { createPendingProfessional } = require('./testData/professionals');

/** Each route name maps to the names of its params, whose values `createScreenData` supplies. */
const SCREEN_TABLE = {
  signedOut: {
    stack: { SignIn: [], SignUp: [], ForgotPassword: ['email'], ResetPassword: ['email'] },
  },
  onboarding: { stack: { Onboarding: [] } },
  unverified: { stack: { VerificationStatus: [], VerificationForm: [] } },
  patient: {
    tabs: ['PatientHome', 'Appointments', 'MedicalHistory', 'Threads', 'More'],
    stack: {
      DoctorSearch: [],
      DoctorProfile: ['doctorId'],
      Booking: ['doctorId'],
      Reschedule: ['appointmentId'],
      Checkout: ['paymentId'],
      AppointmentDetail: ['appointmentId'],
      Call: ['appointmentId'],
      HomeVisitRequest: ['doctorId'],
      Plans: [],
      Payments: [],
      Receipt: ['paymentId'],
      PatientWizard: [],
      Family: [],
      PatientEditor: ['patientId'],
      ClaimRecord: [],
      RecordAccessLog: [],
      VitalDetail: ['patientId', 'type'],
      MedicationDetail: ['patientId', 'medicationId'],
      MedicationEditor: ['patientId', 'medicationId'],
      LabOrders: [],
      LabOrderDetail: ['labOrderId'],
      LabResultEditor: ['patientId', 'labOrderId'],
      FileViewer: ['file'],
      Thread: ['threadId'],
      Notifications: [],
      Prescriptions: [],
      PrescriptionDetail: ['prescriptionId'],
      InteractionChecker: [],
      SharePrescription: ['prescriptionId'],
      PatientOrders: [],
      OrderDetail: ['orderId'],
      TodaysDoses: [],
      DoseHistory: ['patientId'],
      ReminderSettings: [],
      BmiCalculator: [],
      ChildGrowth: [],
      AccountProfile: [],
      ChangePassword: [],
      Preferences: [],
      SignedInDevices: [],
      RecordSummary: [],
      DeletionRequest: [],
    },
  },
  doctor: {
    tabs: ['DoctorHome', 'Schedule', 'DoctorPatients', 'Threads', 'More'],
    stack: {
      VerificationForm: [],
      DoctorProfileEditor: [],
      WeeklyHoursEditor: ['weekday'],
      DoctorAppointments: [],
      AppointmentDetail: ['appointmentId'],
      Earnings: [],
      PatientWizard: [],
      PatientProfile: ['patientId', 'appointmentId'],
      PatientHistory: ['patientId'],
      MedicationDetail: ['patientId', 'medicationId'],
      LabOrderDetail: ['labOrderId'],
      LabOrderEditor: ['patientId'],
      VisitNoteEditor: ['appointmentId'],
      Prescriptions: ['patientId'],
      PrescriptionDetail: ['prescriptionId'],
      PrescriptionEditor: ['patientId', 'prescriptionId'],
      InteractionChecker: [],
      ReminderSettings: [],
      BmiCalculator: [],
      FeedPost: ['postId'],
      DeletionRequest: [],
    },
  },
  pharmacist: {
    tabs: ['PharmacyOrders', 'Feed', 'More'],
    stack: {
      VerificationForm: [],
      PharmacyProfileEditor: [],
      OrderDetail: ['orderId'],
      OrderPrescription: ['orderId'],
      ReminderSettings: [],
    },
  },
  admin: {
    tabs: ['AdminOverview', 'VerificationQueue', 'AdminUsers', 'AuditLog', 'More'],
    stack: {
      VerificationReview: ['userId'],
      Feed: [],
      FeedPost: ['postId'],
      AdminUserDetail: ['userId'],
      AdminCreate: [],
      AdminDeletions: [],
      AdminReportedAppointments: [],
      AdminFailingJobs: [],
      AdminPlans: [],
      AdminPlanEditor: ['planId'],
      AdminSubscriptions: [],
      AdminDrugData: [],
      AdminInteractionRuleEditor: ['ruleId'],
      AdminDrugBrandEditor: ['brandId'],
      AdminFeedPostEditor: ['postId'],
      AdminAppVersion: [],
    },
  },
};

async function getFirstItemId(pageRequest) {
  return (await pageRequest).items[0].id;
}

/** One data set for every screen: an account for each audience, and a value for each param. */
async function createScreenData(api) {
  const { patient, doctor, pharmacist, prescription, order } = await createOrder(api, {
    patientDetails: {
      allergies: [{ substance: 'Penicillin', reaction: 'Rash', severity: 'severe' }],
      vitals: [{ type: 'weight', value: 68, unit: 'kg', takenAt: new Date() }],
    },
  });
  const { patientId } = patient.user;
  const admin = await api.signInAs('admin');
  const onboarding = await api.signUp('patient', 'Hina Aslam');
  const unverified = await createPendingProfessional(api, 'doctor');
  const appointment = await bookAppointment(api, patient, doctor, {
    start: `${getDateAhead(2)}T05:00:00Z`,
  });
  const thread = await patient.post('/threads', { appointmentId: appointment.id });
  const labOrder = await doctor.post(`/patients/${patientId}/lab-orders`, { testName: 'HbA1c' });
  await sendMessages(api, doctor, thread.id, ['Please bring your reports.']);
  await patient.post('/patients', { name: 'Zara Riaz', dob: getDateAhead(-400), sex: 'female' });
  await buyPlan(api, patient);

  return {
    accounts: { onboarding, unverified, patient, doctor, pharmacist, admin },
    params: {
      appointmentId: appointment.id,
      brandId: await getFirstItemId(admin.post('/drug-brands/search', { query: '' })),
      doctorId: doctor.user.id,
      email: patient.user.email,
      file: await uploadSampleFile(api, patient, { file: SAMPLE_IMAGE }),
      labOrderId: labOrder.id,
      medicationId: (await addMedication(patient, { drug: 'Amlodipine', dose: '5 mg' })).id,
      orderId: order.id,
      patientId,
      paymentId: appointment.paymentId,
      planId: await getFirstItemId(patient.get('/plans')),
      postId: await getFirstItemId(doctor.get('/feed-posts')),
      prescriptionId: prescription.id,
      ruleId: await getFirstItemId(admin.post('/interaction-rules/search', { query: '' })),
      threadId: thread.id,
      type: 'weight',
      userId: unverified.user.id,
      weekday: 1,
    },
  };
}

/** The screens of `audience`, each with the navigation state that shows it. */
function listScreens(audience, paramValues) {
  const { tabs = [], stack } = SCREEN_TABLE[audience];
  const buildTabRoute = (screen) => ({ name: 'Tabs', params: { screen } });
  // A screen has a back button only above another one. More is the tab with the fewest queries.
  const firstRoute = tabs.length > 0 ? buildTabRoute('More') : { name: Object.keys(stack)[0] };
  const stackScreens = Object.entries(stack).map(([name, paramNames]) => {
    const params = Object.fromEntries(paramNames.map((key) => [key, paramValues[key]]));
    const routes = name === firstRoute.name ? [firstRoute] : [firstRoute, { name, params }];
    return { name, state: { routes } };
  });
  return [
    ...tabs.map((name) => ({ name, state: { routes: [buildTabRoute(name)] } })),
    ...stackScreens,
  ];
}

module.exports = { AUDIENCES: Object.keys(SCREEN_TABLE), createScreenData, listScreens };
