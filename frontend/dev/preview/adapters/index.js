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

/** Browser stand-ins for the adapters of `src/device/`. */
export function createPreviewAdapters() {
  return {
    // A test points one exported bundle at its own server.
    apiUrl: localStorage.getItem('preview:apiUrl') ?? process.env.EXPO_PUBLIC_API_URL,
    supportEmail: 'support@example.com',
    deviceName: 'Browser preview',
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
