import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceAdapters } from '@/device';

const adapters = createDeviceAdapters();

registerRootComponent(() => <App adapters={adapters} />);
