import { Text } from './Text';
import { useIosAnnouncement } from './useIosAnnouncement';

/** A `Text` whose string a screen reader announces whenever it changes. */
export function LiveText(props) {
  useIosAnnouncement(props.children);
  // React Native maps `aria-live` only on a View.
  return <Text accessibilityLiveRegion="polite" {...props} />;
}
