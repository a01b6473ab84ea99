import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing, useTheme } from '@/theme';

import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { ScreenBanners } from './ScreenBanners';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

const CONTENT_OVERLAP = 52;
// Keeps the action below a focused field in view.
const KEYBOARD_CLEARANCE = 150;

/** A screen that opens with `hero` on the brand gradient. Its first child, a card, overlaps it. */
export function HeroScreen({ hero, onRefresh, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  // The content starts under the status bar, which would cover the spinner.
  const refreshControl = useRefreshControl(onRefresh, { progressViewOffset: insets.top });
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.md)}
      >
        <LinearGradient
          colors={[colors.heroStart, colors.heroEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}
        >
          <View style={[styles.circle, styles.largeCircle]} />
          <View style={[styles.circle, styles.smallCircle]} />
          {hero}
        </LinearGradient>
        <Stack style={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}>
          <ScreenBanners />
          {children}
        </Stack>
      </KeyboardAwareScrollView>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </View>
  );
}

/** The usual `hero` of a dashboard. `children` replaces the plain `title`. */
export function HeroHeading({ caption, title, actions, children }) {
  return (
    <Row>
      <Stack gap="none" fill>
        <Text variant="small" color="onHero">
          {caption}
        </Text>
        {children ?? (
          <Text role="heading" variant="title" color="onHero" numberOfLines={2}>
            {title}
          </Text>
        )}
      </Stack>
      {actions}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  hero: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: CONTENT_OVERLAP + spacing.xl,
    borderBottomStartRadius: radius.hero,
    borderBottomEndRadius: radius.hero,
  },
  circle: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.heroCircle },
  largeCircle: { top: -70, end: -60, width: 200, height: 200 },
  smallCircle: { bottom: -70, start: -45, width: 140, height: 140 },
  content: { marginTop: -CONTENT_OVERLAP, paddingHorizontal: spacing.lg },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.heroStart,
  },
}));
