import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_BY_TONE = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

/** An inline message, with an optional `action` (`{ label, onPress }`) and dismiss button. */
export function Notice({ tone = 'info', icon, title, message, action, onDismiss, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isAlert = tone === 'danger';
  const summary = title || message;

  // Neither system announces a view for its `alert` role.
  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(summary);
  }, [isAlert, summary]);

  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      align={title || action ? 'flex-start' : 'center'}
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon icon={icon ?? ICON_BY_TONE[tone] ?? Info} color={tone} />
      <Stack gap="none" fill>
        {Boolean(title) && (
          <Text variant="smallStrong" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="small" color={tone}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable hitSlop={spacing.md} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="smallStrong" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
      {onDismiss && (
        <Touchable
          aria-label={t('actions.dismiss')}
          hitSlop={spacing.md}
          onPress={() => onDismiss()}
        >
          <Icon icon={X} color={tone} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  action: { alignSelf: 'flex-start', marginTop: 2 },
  actionLabel: { textDecorationLine: 'underline' },
});
