import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, LiveText, Row, Stack, Text } from '@/components';
import { ROUTES } from '@/navigation/routes';
import { getAdapters } from '@/services/adapters';
import { useCurrentUser } from '@/services/currentUser';
import { createStyles, MAX_HEADER_FONT_SCALE, radius, spacing, useTheme } from '@/theme';

import { CallControls } from './CallControls';
import { CallNotices } from './CallNotices';
import { CallPlaceholder } from './CallPlaceholder';
import { DoctorShortcuts } from './DoctorShortcuts';
import { LocalVideo } from './LocalVideo';
import { selectIsReceivingVideo, useCallStore } from '../callStore';

export function JoinedCall({ appointment, participant }) {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  const { calls } = getAdapters();
  const { role } = useCurrentUser();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const call = useCallStore();

  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Row style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <IconButton
          variant="hero"
          icon={ChevronDown}
          label={t('minimise')}
          onPress={navigation.goBack}
        />
        <Stack gap="none" fill>
          <Text
            role="heading"
            variant="bodyStrong"
            color="onHero"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {participant.displayName}
          </Text>
          <LiveText variant="small" color="onHero" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t(`statuses.${call.status}`)}
          </LiveText>
        </Stack>
        <IconButton
          variant="hero"
          icon={MessageCircle}
          label={t('chat')}
          onPress={() => navigation.navigate(ROUTES.THREAD, { appointmentId: appointment.id })}
        />
      </Row>
      <Stack fill justify="flex-end" style={styles.videoArea}>
        {selectIsReceivingVideo(call) ? (
          <calls.VideoView
            stream={call.remoteStream}
            label={t('peerVideo', { name: participant.displayName })}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <CallPlaceholder appointmentId={appointment.id} participant={participant} />
        )}
        <LocalVideo isOverlay style={styles.localVideo} />
        <CallNotices participant={participant} />
      </Stack>
      <Stack style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        {role === 'doctor' && <DoctorShortcuts appointment={appointment} />}
        <CallControls />
      </Stack>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  // It extends behind the panel's rounded corners.
  videoArea: {
    marginBottom: -radius.sheet,
    padding: spacing.lg,
    paddingBottom: radius.sheet + spacing.md,
  },
  localVideo: {
    position: 'absolute',
    top: spacing.md,
    end: spacing.lg,
    width: 96,
    height: 128,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  panel: {
    padding: spacing.lg,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
