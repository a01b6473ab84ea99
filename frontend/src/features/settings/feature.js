import { ROUTES } from '@/navigation/routes';

import { AccountProfileScreen } from './screens/AccountProfileScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { PreferencesScreen } from './screens/PreferencesScreen';
import { RecordSummaryScreen } from './screens/RecordSummaryScreen';
import { SignedInDevicesScreen } from './screens/SignedInDevicesScreen';

const audiences = ['patient', 'doctor', 'pharmacist', 'admin'];

export default {
  screens: [
    { name: ROUTES.ACCOUNT_PROFILE, component: AccountProfileScreen, audiences },
    { name: ROUTES.CHANGE_PASSWORD, component: ChangePasswordScreen, audiences },
    { name: ROUTES.PREFERENCES, component: PreferencesScreen, audiences },
    { name: ROUTES.SIGNED_IN_DEVICES, component: SignedInDevicesScreen, audiences },
    { name: ROUTES.RECORD_SUMMARY, component: RecordSummaryScreen, audiences: ['patient'] },
  ],
};
