import { FlatList } from 'react-native';

/** FlashList renders nothing without native layout. */
export function FlashList({ maintainVisibleContentPosition, ...props }) {
  return <FlatList initialNumToRender={100} {...props} />;
}
