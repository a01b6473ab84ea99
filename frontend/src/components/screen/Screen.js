import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { createStyles, MAX_HEADER_FONT_SCALE, spacing } from '@/theme';

import { Stack } from '../Stack';
import { MaxFontScaleContext } from '../Text';
import { ScreenBanners } from './ScreenBanners';
import { ScreenHeader } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

// A taller footer above the keyboard would leave no room for the focused field.
const MAX_STICKY_FOOTER_HEIGHT_RATIO = 0.25;

/**
 * The frame of a screen: header, banners, content and a pinned `footer` above the keyboard.
 * It also takes the props of `ScreenHeader`.
 * @param {object} props
 * @param {boolean} [props.isScrollable] False when the content scrolls and pads itself.
 * @param {() => Promise<unknown>} [props.onRefresh] Turns on pull to refresh.
 * @param {string} [props.offlineMessage] Replaces the text of the offline banner.
 */
export function Screen({
  footer,
  isScrollable = true,
  onRefresh,
  offlineMessage,
  scrollRef,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const defaultScrollRef = useRef(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  useScrollToTop(scrollViewRef);
  const [footerHeight, setFooterHeight] = useState(0);
  const { height: windowHeight } = useWindowDimensions();
  const isFooterSticky = footerHeight <= windowHeight * MAX_STICKY_FOOTER_HEIGHT_RATIO;
  const contentInset = { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) };

  return (
    <View style={styles.screen}>
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        <ScreenHeader {...headerProps} />
        <ScreenBanners style={styles.banner} offlineMessage={offlineMessage} />
      </MaxFontScaleContext>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={(isFooterSticky ? footerHeight : 0) + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.scrollContent}
        >
          <Stack style={[styles.content, contentInset]}>{children}</Stack>
        </KeyboardAwareScrollView>
      ) : (
        <Stack gap="none" fill>
          {children}
        </Stack>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView enabled={isFooterSticky} offset={{ opened: bottomInset }}>
          <Stack
            gap="sm"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
