import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Avatar, Button, Stack, Text } from '@/components';
import { ROUTES } from '@/navigation/routes';
import { useIsSocketConnected } from '@/services/socket';
import { spacing } from '@/theme';

import { selectIsVideoPaused, useCallStore } from '../callStore';

function getPlaceholderName(call, isSocketConnected) {
  if (call.status === 'connected') return selectIsVideoPaused(call) ? 'audioOnly' : 'cameraOff';
  if (!isSocketConnected) return 'offline';
  return call.status === 'waiting' && call.hasPeerLeft ? 'peerLeft' : call.status;
}

/** Takes the place of the other participant's video, and says why there is none. */
export function CallPlaceholder({ appointmentId, participant }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const name = getPlaceholderName(useCallStore(), useIsSocketConnected());
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Avatar name={participant.name} size={96} />
      <Stack gap="xs">
        <Text variant="heading" color="onHero" isCentered>
          {t(`placeholders.${name}.title`, { name: participant.displayName })}
        </Text>
        <Text variant="small" color="onHero" isCentered>
          {t(`placeholders.${name}.message`)}
        </Text>
      </Stack>
      {name === 'failed' && (
        <Button
          variant="neutral"
          icon={MessageCircle}
          label={t('openChat')}
          onPress={() => navigation.navigate(ROUTES.THREAD, { appointmentId })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xl,
  },
});
