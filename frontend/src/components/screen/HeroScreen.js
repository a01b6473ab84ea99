import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing, useTheme } from '@/theme';

import { Row, Stack } from '../Stack';
import { QueryList } from '../states/QueryList';
import { Text } from '../Text';
import { ScreenBanners } from './ScreenBanners';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

const CONTENT_OVERLAP = 52;
const OVERSCROLL_HEIGHT = 600;
// Keeps the action below a focused field in view.
const KEYBOARD_CLEARANCE = 150;

/** `children(scrollProps)` renders the scroll view. */
function HeroFrame({ onRefresh, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const refreshControl = useRefreshControl(onRefresh, {
    // The content starts under the status bar, which would cover the spinner.
    progressViewOffset: insets.top,
    tintColor: colors.onHero,
    style: styles.refreshControl,
  });
  const [isScrolled, setIsScrolled] = useState(false);
  const onScroll = (event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.md);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {children({ refreshControl, onScroll })}
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </View>
  );
}

function HeroContent({ hero, style, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={style}>
      {/* Shown when iOS overscrolls. It approximates the top edge of the diagonal gradient. */}
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1.4, y: 0 }}
        style={styles.overscroll}
      />
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}
      >
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />
        {hero}
        <ScreenBanners style={styles.banner} />
      </LinearGradient>
      <Stack style={styles.content}>{children}</Stack>
    </View>
  );
}

/** A screen that opens with `hero` on the brand gradient. Its first child, a card, overlaps it. */
export function HeroScreen({ onRefresh, ...contentProps }) {
  const contentStyle = { paddingBottom: spacing.lg + useBottomInset() };
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  return (
    <HeroFrame onRefresh={onRefresh}>
      {(scrollProps) => (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          {...scrollProps}
        >
          <HeroContent style={contentStyle} {...contentProps} />
        </KeyboardAwareScrollView>
      )}
    </HeroFrame>
  );
}

/** A `HeroScreen` that continues as a `QueryList`, whose props it also takes. */
export function HeroListScreen({ hero, onRefresh, children, ...listProps }) {
  const styles = useStyles();
  const header = (
    <HeroContent hero={hero} style={styles.listHeader}>
      {children}
    </HeroContent>
  );
  return (
    <HeroFrame onRefresh={onRefresh}>
      {(scrollProps) => <QueryList isCompact header={header} {...scrollProps} {...listProps} />}
    </HeroFrame>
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
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
  },
  // iOS draws the spinner behind the content by default.
  refreshControl: { zIndex: 1 },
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
  banner: { marginTop: spacing.lg, marginBottom: -spacing.md, marginHorizontal: -spacing.xs },
  content: { marginTop: -CONTENT_OVERLAP, paddingHorizontal: spacing.lg },
  listHeader: { marginTop: -spacing.lg, marginHorizontal: -spacing.lg },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.heroStart,
  },
}));
