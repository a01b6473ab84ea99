import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, LiveText, Row, Stack, Text } from '@/components';
import { formatTime } from '@/i18n/format';
import { getErrorMessage } from '@/services/apiError';
import { createStyles, radius, spacing } from '@/theme';

import { QueuedImage, SentImage } from './MessageImage';
import { removeQueuedMessage, retryQueuedMessage } from '../outgoingMessages';

const APPEARANCE_BY_STATUS = {
  received: { surface: 'received', textColor: 'text', captionColor: 'secondary' },
  queued: { surface: 'own', textColor: 'onPrimary', captionColor: 'onPrimary', icon: Clock },
  sent: { surface: 'own', textColor: 'onPrimary', captionColor: 'onPrimary', icon: Check },
  read: { surface: 'own', textColor: 'onPrimary', captionColor: 'onPrimary', icon: CheckCheck },
  refused: { surface: 'refused', textColor: 'text', captionColor: 'danger', icon: CircleAlert },
};

/** The query cache copies every message when one is added, but only a status can change. */
function isSameBubble(previous, next) {
  return previous.status === next.status && previous.message.clientId === next.message.clientId;
}

/** `message` and `status` come from a row of `buildMessageRows`. */
export const MessageBubble = memo(function MessageBubble({ message, status }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { surface, textColor, captionColor, icon } = APPEARANCE_BY_STATUS[status];
  const { text, imageId, fileId, sentAt } = message;

  return (
    <Stack gap="xs" align={status === 'received' ? 'flex-start' : 'flex-end'}>
      <View style={[styles.bubble, styles[surface]]}>
        {imageId && <QueuedImage imageId={imageId} />}
        {fileId && !imageId && <SentImage fileId={fileId} />}
        <View accessible style={styles.content}>
          {Boolean(text) && (
            <Text color={textColor} selectable style={styles.text}>
              {text}
            </Text>
          )}
          <Row gap="xs" justify="flex-end">
            <Text variant="caption" color={captionColor}>
              {sentAt ? formatTime(sentAt) : t(`status.${status}`)}
            </Text>
            {icon && (
              <View role="img" aria-hidden={!sentAt} aria-label={t(`status.${status}`)}>
                <Icon icon={icon} size={15} color={captionColor} />
              </View>
            )}
          </Row>
        </View>
      </View>
      {status === 'refused' && <RefusalDetails message={message} />}
    </Stack>
  );
}, isSameBubble);

function RefusalDetails({ message }) {
  const { t } = useTranslation();
  return (
    <Stack gap="none" align="flex-end">
      <LiveText variant="caption" color="danger">
        {getErrorMessage({ code: message.errorCode })}
      </LiveText>
      <Row gap="lg">
        <Button
          variant="plain"
          size="small"
          label={t('actions.delete')}
          onPress={() => removeQueuedMessage(message)}
        />
        <Button
          variant="link"
          size="small"
          label={t('actions.retry')}
          onPress={() => retryQueuedMessage(message)}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { maxWidth: '82%', padding: spacing.xs, borderRadius: radius.card },
  received: {
    borderBottomStartRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  own: { borderBottomEndRadius: spacing.xs, backgroundColor: colors.primary },
  refused: { borderBottomEndRadius: spacing.xs, backgroundColor: colors.dangerTint },
  content: { gap: 2, paddingHorizontal: spacing.sm + 2, paddingVertical: spacing.xs + 2 },
  // A message runs in the direction of its own script, whatever the app's language.
  text: { writingDirection: 'auto' },
}));
