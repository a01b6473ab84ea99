import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceAdapters } from '@/device';
import { runBackgroundJobs } from '@/services/backgroundJobs';

const adapters = createDeviceAdapters();

// The OS can start the task without mounting the app.
adapters.backgroundTask.defineTask(() => runBackgroundJobs(adapters));

registerRootComponent(() => <App adapters={adapters} />);
