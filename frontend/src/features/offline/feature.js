import { OfflineBanner } from './components/OfflineBanner';

export default { ScreenBanner: OfflineBanner };
