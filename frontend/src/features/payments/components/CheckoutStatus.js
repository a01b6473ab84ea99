import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { EmptyState, Icon, Row, Text } from '@/components';
import { formatMoney } from '@/i18n/format';
import { radius, spacing, useTheme } from '@/theme';

import { formatCountdown, isPendingState } from '../checkoutState';

const ILLUSTRATIONS = {
  waiting: { icon: Wallet, tone: 'primary' },
  stillPending: { icon: Hourglass, tone: 'warning' },
  paid: { icon: CircleCheck, tone: 'success' },
  paidLate: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleX, tone: 'danger' },
  expired: { icon: TimerOff, tone: 'warning' },
  refunded: { icon: RotateCcw, tone: 'info' },
};

function Countdown({ payment, now }) {
  const { t } = useTranslation('payments');
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="timer"
      gap="sm"
      style={[styles.countdown, { backgroundColor: colors.warningTint }]}
    >
      <Icon icon={Timer} size={18} color="warning" />
      <Text variant="smallMedium" color="warning">
        {t('checkout.countdown')}
      </Text>
      <Text variant="bodyStrong" color="warning" style={styles.digits}>
        {formatCountdown(new Date(payment.expiresAt) - now)}
      </Text>
    </Row>
  );
}

/** @param {{ checkout: ReturnType<typeof import('../useCheckout').useCheckout> }} props */
export function CheckoutStatus({ payment, checkout: { state, now } }) {
  const { t } = useTranslation('payments');
  // The purpose selects a wording of its own where the catalogue has one.
  const options = { context: payment.purpose, amount: formatMoney(payment.amountPkr) };
  const title = t(`checkout.${state}.title`, options);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View key={state} entering={FadeIn} style={styles.status}>
      <EmptyState
        title={title}
        message={t(`checkout.${state}.message`, options)}
        {...ILLUSTRATIONS[state]}
      >
        {isPendingState(state) && <Countdown payment={payment} now={now} />}
      </EmptyState>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1 },
  countdown: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
