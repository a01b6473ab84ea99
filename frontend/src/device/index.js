import { modelName } from 'expo-device';

import { appearance } from './appearance';
import { backgroundTask } from './backgroundTask';
import { calls } from './calls';
import { checkoutBrowser } from './checkoutBrowser';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { layoutDirection } from './layoutDirection';
import { notifications } from './notifications';
import { pager } from './pager';
import { printing } from './printing';
import { reminderScheduler } from './reminderScheduler';
import { secureStore } from './secureStore';

/** The phone's implementations of everything that needs a native module. */
export function createDeviceAdapters() {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    deviceName: modelName,
    appearance,
    backgroundTask,
    calls,
    checkoutBrowser,
    DateTimePicker,
    files,
    layoutDirection,
    notifications,
    pager,
    printing,
    reminderScheduler,
    secureStore,
  };
}
