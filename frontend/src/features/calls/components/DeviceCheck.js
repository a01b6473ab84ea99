import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, Icon, ListCard, Notice, Screen, Stack, SwitchRow, Text } from '@/components';
import { createStyles, radius, useTheme } from '@/theme';

import { LocalVideo } from './LocalVideo';
import { joinCall, openPermissionSettings, setMediaState } from '../activeCall';
import { useCallStore } from '../callStore';

export function DeviceCheck({ participant }) {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  const styles = useStyles();
  const { status, hasCamera, isCameraOn, isMuted } = useCallStore();
  const isChecking = status === 'checking';

  return (
    <Screen
      title={t('title')}
      subtitle={participant.displayName}
      footer={
        <Button
          size="large"
          icon={Video}
          label={t('check.join')}
          isDisabled={isChecking}
          isLoading={status === 'joining'}
          onPress={joinCall}
        />
      }
    >
      <Stack align="center" justify="center" style={styles.preview}>
        {isChecking ? (
          <ActivityIndicator aria-label={t('common:states.loading')} color={colors.onHero} />
        ) : (
          !isCameraOn && <Icon icon={VideoOff} size={40} color="onHero" />
        )}
        <LocalVideo style={StyleSheet.absoluteFill} />
      </Stack>
      {!isChecking && !hasCamera && (
        <Notice
          tone="warning"
          message={t('check.noCamera')}
          action={{ label: t('common:actions.openSettings'), onPress: openPermissionSettings }}
        />
      )}
      {!isChecking && (
        <ListCard>
          {hasCamera && (
            <SwitchRow
              icon={Video}
              title={t('check.camera')}
              subtitle={t(isCameraOn ? 'check.ready' : 'check.off')}
              value={isCameraOn}
              onChange={(isOn) => setMediaState({ isCameraOn: isOn })}
            />
          )}
          <SwitchRow
            icon={Mic}
            tone="info"
            title={t('check.microphone')}
            subtitle={t(isMuted ? 'check.off' : 'check.ready')}
            value={!isMuted}
            onChange={(isOn) => setMediaState({ isMuted: !isOn })}
          />
        </ListCard>
      )}
      <Text variant="small" color="secondary" isCentered>
        {t(isChecking ? 'check.allowAccess' : 'check.privacy')}
      </Text>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.media,
  },
}));
