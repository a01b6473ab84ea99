import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { Icon, IconButton, Row, Stack, Text, Touchable } from '@/components';
import { ROUTES } from '@/navigation/routes';
import { createStyles, MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '@/theme';

import { setMediaState } from '../activeCall';
import { selectIsJoined, selectIsSendingVideo, useCallStore } from '../callStore';
import { useHasUnsavedForm } from '../useHasUnsavedForm';

/** The minimised call, on every other screen. */
export function CallBar({ style }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const navigation = useNavigation();
  // A form with unsaved changes stays open below the call.
  const canPop = !useHasUnsavedForm();
  const call = useCallStore();
  if (!selectIsJoined(call)) return null;

  const { appointmentId, status, isMuted } = call;
  return (
    <Row style={[styles.bar, style]}>
      <Touchable
        style={styles.link}
        onPress={() => navigation.navigate(ROUTES.CALL, { appointmentId }, { pop: canPop })}
      >
        <Icon icon={selectIsSendingVideo(call) ? Video : VideoOff} color="onHero" />
        <Stack gap="none" fill>
          <Text variant="smallStrong" color="onHero" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t(`statuses.${status}`)}
          </Text>
          <Text variant="caption" color="onHero" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t('returnToCall')}
          </Text>
        </Stack>
      </Touchable>
      <IconButton
        variant={isMuted ? 'danger' : 'hero'}
        icon={isMuted ? MicOff : Mic}
        label={t(isMuted ? 'controls.unmute' : 'controls.mute')}
        onPress={() => setMediaState({ isMuted: !isMuted })}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.heroStart,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
}));
