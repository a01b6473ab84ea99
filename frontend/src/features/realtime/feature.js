import { RealtimeSync } from './components/RealtimeSync';

export default { SessionComponent: RealtimeSync };
