import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton, Notice, Row, Text } from '@/components';
import { getAdapters } from '@/services/adapters';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

const SHUTTER_SIZE = 72;

/** A full-screen camera. The user checks the photo before `onCapture` receives its URI. */
export function CameraModal({ isOpen, onClose, onCapture }) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [photoUri, setPhotoUri] = useState(null);

  function closeModal() {
    setPhotoUri(null);
    onClose();
  }

  function cancelCapture() {
    closeModal();
    getAdapters().files.deleteTemporaryFiles();
  }

  function confirmPhoto() {
    closeModal();
    onCapture(photoUri);
  }

  return (
    <Modal
      aria-label={t('camera.title')}
      visible={isOpen}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={cancelCapture}
    >
      <StatusBar style="light" />
      <View style={[styles.modal, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.bar}>
          <IconButton
            icon={X}
            variant="hero"
            label={t('common:actions.close')}
            onPress={cancelCapture}
          />
          <Text variant="smallMedium" color="onHero" fill>
            {t(photoUri ? 'camera.reviewHint' : 'camera.hint')}
          </Text>
        </Row>
        {photoUri ? (
          <>
            <Image
              source={{ uri: photoUri }}
              accessibilityLabel={t('photo')}
              cachePolicy="none"
              contentFit="contain"
              style={styles.picture}
            />
            <Row wrap style={styles.bar}>
              <Button
                variant="hero"
                size="large"
                label={t('camera.retake')}
                onPress={() => setPhotoUri(null)}
                fill
              />
              <Button size="large" label={t('camera.confirm')} onPress={confirmPhoto} fill />
            </Row>
          </>
        ) : (
          <Viewfinder onPhotoTaken={setPhotoUri} />
        )}
      </View>
    </Modal>
  );
}

function Viewfinder({ onPhotoTaken }) {
  const { t } = useTranslation('files');
  const { files } = getAdapters();
  const styles = useStyles();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function takePhoto() {
    setIsCapturing(true);
    try {
      onPhotoTaken((await cameraRef.current.takePictureAsync()).uri);
    } catch {
      setHasFailed(true);
    }
    setIsCapturing(false);
  }

  return (
    <>
      <files.CameraView
        ref={cameraRef}
        facing="back"
        enableTorch={isTorchOn}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setIsReady(true)}
        onMountError={() => setHasFailed(true)}
        style={styles.picture}
      />
      {hasFailed && <Notice tone="danger" message={t('camera.failed')} style={styles.notice} />}
      <Row justify="space-around" style={styles.bar}>
        <View style={styles.spacer} />
        <IconButton
          icon={Camera}
          variant="primary"
          size={SHUTTER_SIZE}
          label={t('camera.shutter')}
          isDisabled={!isReady || isCapturing}
          onPress={takePhoto}
        />
        <IconButton
          icon={isTorchOn ? Zap : ZapOff}
          variant="hero"
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  modal: { flex: 1, backgroundColor: colors.media },
  bar: { padding: spacing.lg },
  picture: { flex: 1 },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
  spacer: { width: MIN_TOUCH_SIZE },
}));
