import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { Text } from './Text';

const MAX_COUNT = 99;

/** An unread count. It renders nothing for zero. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="captionStrong" color="onHero" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.counter,
  },
}));
