import admin from '@/features/admin/feature';
import appointments from '@/features/appointments/feature';
import appVersions from '@/features/appVersions/feature';
import auth from '@/features/auth/feature';
import calculators from '@/features/calculators/feature';
import calls from '@/features/calls/feature';
import chat from '@/features/chat/feature';
import dashboards from '@/features/dashboards/feature';
import deletions from '@/features/deletions/feature';
import doctors from '@/features/doctors/feature';
import drugs from '@/features/drugs/feature';
import earnings from '@/features/earnings/feature';
import feed from '@/features/feed/feature';
import files from '@/features/files/feature';
import growth from '@/features/growth/feature';
import homeVisits from '@/features/homeVisits/feature';
import labs from '@/features/labs/feature';
import medicalHistory from '@/features/medicalHistory/feature';
import medications from '@/features/medications/feature';
import notifications from '@/features/notifications/feature';
import offline from '@/features/offline/feature';
import onboarding from '@/features/onboarding/feature';
import orders from '@/features/orders/feature';
import patientRecords from '@/features/patientRecords/feature';
import patients from '@/features/patients/feature';
import payments from '@/features/payments/feature';
import pharmacies from '@/features/pharmacies/feature';
import prescriptions from '@/features/prescriptions/feature';
import realtime from '@/features/realtime/feature';
import reminders from '@/features/reminders/feature';
import schedules from '@/features/schedules/feature';
import settings from '@/features/settings/feature';
import subscriptions from '@/features/subscriptions/feature';
import verifications from '@/features/verifications/feature';
import visitNotes from '@/features/visitNotes/feature';
import vitals from '@/features/vitals/feature';

/**
 * What a feature adds to the app. Every field is optional.
 * @typedef {object} Feature
 * @property {{ name: string, component: Function, audiences: string[], options?: object,
 *   useBadgeCount?: () => number }[]} screens An audience is a role, `signedOut`, `onboarding` or
 *   `unverified`. `useBadgeCount` gives the count on the screen's tab.
 * @property {Function} SessionComponent Mounted above the screens while a user is signed in.
 * @property {Function} ScreenBanner Shown on every screen.
 * @property {Function} AppGate Wraps the navigator, and can show a screen in its place.
 */

/** @type {Feature[]} */
const FEATURES = [
  admin,
  appointments,
  appVersions,
  auth,
  calculators,
  calls,
  chat,
  dashboards,
  deletions,
  doctors,
  drugs,
  earnings,
  feed,
  files,
  growth,
  homeVisits,
  labs,
  medicalHistory,
  medications,
  notifications,
  offline,
  onboarding,
  orders,
  patientRecords,
  patients,
  payments,
  pharmacies,
  prescriptions,
  realtime,
  reminders,
  schedules,
  settings,
  subscriptions,
  verifications,
  visitNotes,
  vitals,
];

const collectField = (field) => FEATURES.flatMap((feature) => feature[field] ?? []);

export const SCREENS = collectField('screens');
export const SESSION_COMPONENTS = collectField('SessionComponent');
export const SCREEN_BANNERS = collectField('ScreenBanner');
export const APP_GATES = collectField('AppGate');
