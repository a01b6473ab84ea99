import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_FONT_SCALE, MAX_HEADER_FONT_SCALE, radius, spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { MaxFontScaleContext, Text } from '../Text';
import { DOUBLE_TAP_TIMEOUT_MS } from '../Touchable';
import { ToastHost } from './ToastHost';
import { useRevealFocusedInput } from './useRevealFocusedInput';

const SLIDE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const CLOSING_DRAG_DISTANCE = 80;

// A nested sheet is hidden before its parent. Asked to dismiss a modal that presents another, iOS
// dismisses only the inner one, and the empty outer one then blocks every touch.
const IsParentOpenContext = createContext(true);

/**
 * A bottom sheet. Its children are mounted only while it shows.
 * @param {object} props
 * @param {() => void} props.onClose The user asked to close it.
 * @param {() => void} [props.onClosed] It has left the screen. Open a sibling sheet or a system
 *   picker from here: iOS ignores a presentation that starts during a dismissal.
 */
export function Sheet({ isOpen, onClose, onClosed, ...panelProps }) {
  const isParentOpen = use(IsParentOpenContext);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  const finishClosing = useEffectEvent(() => {
    setIsMounted(false);
    // Android's Modal has no onDismiss.
    if (Platform.OS === 'android') onClosed?.();
  });

  useEffect(() => {
    if (isOpen || !isMounted) return undefined;
    const timeout = setTimeout(finishClosing, SLIDE_TIMING.duration);
    return () => clearTimeout(timeout);
  }, [isOpen, isMounted]);

  return (
    <Modal
      aria-label={panelProps.title}
      visible={isMounted && isParentOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView>
        <IsParentOpenContext value={isOpen}>
          {/* A sheet that opens from a header must not inherit the header's limit. */}
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            <SheetPanel isOpen={isOpen} onClose={onClose} {...panelProps} />
          </MaxFontScaleContext>
        </IsParentOpenContext>
        {isOpen && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** It ignores presses while the sheet opens, so that a double tap does not close it again. */
function ScrimButton({ onPress }) {
  const [mountedAtMs] = useState(Date.now);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => Date.now() - mountedAtMs > DOUBLE_TAP_TIMEOUT_MS && onPress()}
      style={StyleSheet.absoluteFill}
    />
  );
}

function SheetPanel({ isOpen, onClose, title, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const scrollViewRef = useRef(null);
  useRevealFocusedInput(scrollViewRef);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = contentHeight > viewportHeight + spacing.lg;

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, SLIDE_TIMING));
  }, [isOpen, openProgress]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragDistance.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > CLOSING_DRAG_DISTANCE) onClose();
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * height + dragDistance.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the panel's own inset is subtracted.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xl }, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <ScrimButton onPress={onClose} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <Row collapsable={false} style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              fill
            >
              {title}
            </Text>
            <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
          </Row>
        </GestureDetector>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_, nextHeight) => setContentHeight(nextHeight)}
        >
          <Stack style={styles.section}>{children}</Stack>
        </ScrollView>
        {Boolean(footer) && (
          <Stack gap="sm" style={[styles.section, hasOverflow && styles.dividedFooter]}>
            {footer}
          </Stack>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.xs },
  section: { padding: spacing.lg, paddingTop: spacing.sm },
  dividedFooter: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
}));
