import { OfflineBanner } from './components/OfflineBanner';
import { OfflineSync } from './components/OfflineSync';

export default { ScreenBanner: OfflineBanner, SessionComponent: OfflineSync };
