import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, Row, Stack, Text } from '@/components';
import { formatTime } from '@/i18n/format';
import { createStyles, radius } from '@/theme';

import { describeKind } from '../notificationKinds';

/** @param {{ notification: import('@/services/apiTypes').Notification }} props */
export function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { title, body, isRead, createdAt } = notification;
  const { icon, tone } = describeKind(notification.kind);
  const time = formatTime(createdAt);
  return (
    <Card
      aria-label={t(isRead ? 'readLabel' : 'unreadLabel', { title, body, time })}
      onPress={onPress}
    >
      <Row>
        <IconCircle icon={icon} tone={tone} />
        <Stack gap="none" fill>
          <Row gap="sm" align="baseline">
            <Text variant={isRead ? 'body' : 'bodyStrong'} fill>
              {title}
            </Text>
            <Text
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={1.3}
              style={styles.time}
            >
              {time}
            </Text>
          </Row>
          <Row gap="sm">
            <Text variant="small" color="secondary" fill>
              {body}
            </Text>
            {!isRead && <View style={styles.unreadDot} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  time: { flexShrink: 0 },
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
