import { useEffect, useId } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { dismissToast, useToastStore } from '@/services/toasts';
import { createStyles, radius, spacing } from '@/theme';

import { Notice } from '../Notice';

const DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

// A sheet is a separate native window with a host of its own. Only the newest host shows the toast.
const useHostIds = create(() => ({ ids: [] }));

function useIsTopHost() {
  const hostId = useId();
  useEffect(() => {
    useHostIds.setState(({ ids }) => ({ ids: [hostId, ...ids] }));
    return () => useHostIds.setState(({ ids }) => ({ ids: ids.filter((id) => id !== hostId) }));
  }, [hostId]);
  return useHostIds(({ ids }) => ids[0] === hostId);
}

export function ToastHost() {
  const toast = useToastStore((store) => store.toast);
  const isTopHost = useIsTopHost();
  return toast && isTopHost ? <Toast toast={toast} /> : null;
}

function Toast({ toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const isError = toast.tone === 'danger';
    // `Notice` announces an error itself.
    if (!isError) AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, isError ? ERROR_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <Animated.View entering={FadeInUp} style={[styles.toast, { top: insets.top + spacing.sm }]}>
      <Notice tone={toast.tone} message={toast.message} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    pointerEvents: 'none',
    borderRadius: radius.control,
    boxShadow: `0 6px 20px ${colors.heroControl}`,
  },
}));
