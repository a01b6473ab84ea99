/** Every screen's name. The comment beside a name lists its params. */
export const ROUTES = Object.freeze({
  TABS: 'Tabs',

  // Tab screens. Open one with navigation.popTo(ROUTES.TABS, { screen, params }).
  PATIENT_HOME: 'PatientHome',
  APPOINTMENTS: 'Appointments',
  MEDICAL_HISTORY: 'MedicalHistory', // section?
  DOCTOR_HOME: 'DoctorHome',
  SCHEDULE: 'Schedule',
  DOCTOR_PATIENTS: 'DoctorPatients',
  PHARMACY_ORDERS: 'PharmacyOrders',
  FEED: 'Feed',
  ADMIN_OVERVIEW: 'AdminOverview',
  VERIFICATION_QUEUE: 'VerificationQueue',
  ADMIN_USERS: 'AdminUsers',
  AUDIT_LOG: 'AuditLog',
  THREADS: 'Threads',
  MORE: 'More',

  SIGN_IN: 'SignIn',
  SIGN_UP: 'SignUp',
  FORGOT_PASSWORD: 'ForgotPassword', // email
  RESET_PASSWORD: 'ResetPassword', // email

  VERIFICATION_STATUS: 'VerificationStatus',
  VERIFICATION_FORM: 'VerificationForm',
  VERIFICATION_REVIEW: 'VerificationReview', // userId
  DOCTOR_PROFILE_EDITOR: 'DoctorProfileEditor',
  PHARMACY_PROFILE_EDITOR: 'PharmacyProfileEditor',
  WEEKLY_HOURS_EDITOR: 'WeeklyHoursEditor', // weekday
  DOCTOR_SEARCH: 'DoctorSearch', // specialty?, mode?, appointmentDraft? (patientId, reason, address)
  DOCTOR_PROFILE: 'DoctorProfile', // doctorId, mode?, appointmentDraft?

  BOOKING: 'Booking', // doctorId, start?, mode?, patientId?, reason?
  RESCHEDULE: 'Reschedule', // appointmentId
  CHECKOUT: 'Checkout', // paymentId, homeVisit?
  DOCTOR_APPOINTMENTS: 'DoctorAppointments', // scope?
  APPOINTMENT_DETAIL: 'AppointmentDetail', // appointmentId
  CALL: 'Call', // appointmentId
  HOME_VISIT_REQUEST: 'HomeVisitRequest', // doctorId, patientId?, address?, reason?
  PLANS: 'Plans', // homeVisit? (the params of HOME_VISIT_REQUEST)
  PAYMENTS: 'Payments',
  RECEIPT: 'Receipt', // paymentId
  EARNINGS: 'Earnings',

  ONBOARDING: 'Onboarding',
  PATIENT_WIZARD: 'PatientWizard', // pickerId?
  FAMILY: 'Family',
  PATIENT_EDITOR: 'PatientEditor', // patientId
  CLAIM_RECORD: 'ClaimRecord',
  RECORD_ACCESS_LOG: 'RecordAccessLog',
  PATIENT_PROFILE: 'PatientProfile', // patientId, appointmentId?
  PATIENT_HISTORY: 'PatientHistory', // patientId, section?
  VITAL_DETAIL: 'VitalDetail', // patientId, type
  MEDICATION_DETAIL: 'MedicationDetail', // patientId, medicationId
  MEDICATION_EDITOR: 'MedicationEditor', // patientId, medicationId?
  LAB_ORDERS: 'LabOrders',
  LAB_ORDER_DETAIL: 'LabOrderDetail', // labOrderId
  LAB_ORDER_EDITOR: 'LabOrderEditor', // patientId
  LAB_RESULT_EDITOR: 'LabResultEditor', // patientId, labOrderId?
  VISIT_NOTE_EDITOR: 'VisitNoteEditor', // appointmentId
  FILE_VIEWER: 'FileViewer', // file

  THREAD: 'Thread', // threadId, appointmentId or orderId
  NOTIFICATIONS: 'Notifications',

  PRESCRIPTIONS: 'Prescriptions', // patientId?
  PRESCRIPTION_DETAIL: 'PrescriptionDetail', // prescriptionId, version?
  PRESCRIPTION_EDITOR: 'PrescriptionEditor', // patientId, appointmentId?, prescriptionId?, shouldRepeatLast?
  INTERACTION_CHECKER: 'InteractionChecker',
  SHARE_PRESCRIPTION: 'SharePrescription', // prescriptionId, pharmacy?, previousOrder?
  PATIENT_ORDERS: 'PatientOrders',
  ORDER_DETAIL: 'OrderDetail', // orderId
  ORDER_PRESCRIPTION: 'OrderPrescription', // orderId
  TODAYS_DOSES: 'TodaysDoses', // patientId?
  DOSE_HISTORY: 'DoseHistory', // patientId
  REMINDER_SETTINGS: 'ReminderSettings',

  BMI_CALCULATOR: 'BmiCalculator', // patientId?
  CHILD_GROWTH: 'ChildGrowth', // patientId?
  FEED_POST: 'FeedPost', // postId

  ACCOUNT_PROFILE: 'AccountProfile',
  CHANGE_PASSWORD: 'ChangePassword',
  PREFERENCES: 'Preferences',
  SIGNED_IN_DEVICES: 'SignedInDevices',
  RECORD_SUMMARY: 'RecordSummary',
  DELETION_REQUEST: 'DeletionRequest',

  ADMIN_USER_DETAIL: 'AdminUserDetail', // userId
  ADMIN_CREATE: 'AdminCreate',
  ADMIN_DELETIONS: 'AdminDeletions',
  ADMIN_REPORTED_APPOINTMENTS: 'AdminReportedAppointments',
  ADMIN_FAILING_JOBS: 'AdminFailingJobs',
  ADMIN_PLANS: 'AdminPlans',
  ADMIN_PLAN_EDITOR: 'AdminPlanEditor', // planId?
  ADMIN_SUBSCRIPTIONS: 'AdminSubscriptions',
  ADMIN_DRUG_DATA: 'AdminDrugData',
  ADMIN_INTERACTION_RULE_EDITOR: 'AdminInteractionRuleEditor', // ruleId?
  ADMIN_DRUG_BRAND_EDITOR: 'AdminDrugBrandEditor', // brandId?
  ADMIN_FEED_POST_EDITOR: 'AdminFeedPostEditor', // postId?
  ADMIN_APP_VERSION: 'AdminAppVersion',
});
