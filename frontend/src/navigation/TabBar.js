import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

const useZeroCount = () => 0;

export function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...tabs[index]}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

function TabButton({ labelKey, icon, useBadgeCount = useZeroCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useBadgeCount();
  const label = t(labelKey);
  const color = isSelected ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count ? t('tabs.withCount', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      {/* Not collapsible: Android loses the radius of a view that gains a background later. */}
      <View collapsable={false} style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} size={22} color={color} />
        <CountBadge count={count} style={styles.count} />
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'captionMedium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  count: { position: 'absolute', top: -3, end: 4 },
}));
