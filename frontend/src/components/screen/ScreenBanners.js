import { createContext, use } from 'react';

/** Components that every screen shows above its content, such as the offline banner. */
export const ScreenBannersContext = createContext([]);

/** Each banner receives the `style` that places it, and the screen's `offlineMessage`. */
export function ScreenBanners(bannerProps) {
  return use(ScreenBannersContext).map((Banner, index) => <Banner key={index} {...bannerProps} />);
}
