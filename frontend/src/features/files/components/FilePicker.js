import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListItem, Sheet, Stack } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { getAdapters } from '@/services/adapters';
import { showToast } from '@/services/toasts';

import { JPEG_MIME } from '../fileContent';
import { preparePickedFile, RejectedFileError } from '../preparePickedFile';
import { CameraModal } from './CameraModal';

const IMAGE_SOURCES = [
  { name: 'camera', icon: Camera, tone: 'primary' },
  { name: 'gallery', icon: Images, tone: 'accent' },
];
const ALL_SOURCES = [...IMAGE_SOURCES, { name: 'document', icon: FileText, tone: 'info' }];

function showRejection(message) {
  showToast(message, 'danger');
}

/**
 * Asks for a source, and calls `onPick` with each `PickedFile`. It uploads nothing. Keep it
 * mounted after it closes: the camera or the system's picker opens then.
 */
export function FilePicker({
  isOpen,
  onClose,
  onPick,
  onReject = showRejection,
  onPreparingChange,
  isImageOnly,
  maxCount = 1,
}) {
  const { t } = useTranslation('files');
  const { files } = getAdapters();
  const camera = useDisclosure();
  const permissionSheet = useDisclosure();
  const [deniedSource, setDeniedSource] = useState('camera');
  const chosenSource = useRef(null);

  async function prepareAssets(assets) {
    const messages = assets.length > maxCount ? [t('rejections.tooMany', { count: maxCount })] : [];
    onPreparingChange?.(true);
    for (const asset of assets.slice(0, maxCount)) {
      try {
        onPick(await preparePickedFile(asset));
      } catch (error) {
        messages.push(error instanceof RejectedFileError ? error.userMessage : t('pickFailed'));
      }
    }
    onPreparingChange?.(false);
    if (messages.length > 0) onReject(messages.join('\n'));
    await files.deleteTemporaryFiles();
  }

  function explainDeniedPermission(source) {
    setDeniedSource(source);
    permissionSheet.open();
  }

  async function openSource(source) {
    if (source === 'gallery') return prepareAssets(await files.pickPhotos(maxCount));
    if (source === 'document') return prepareAssets(await files.pickDocuments(maxCount));
    const isGranted = await files.requestCameraPermission();
    return isGranted ? camera.open() : explainDeniedPermission(source);
  }

  async function openChosenSource() {
    const source = chosenSource.current;
    chosenSource.current = null;
    try {
      if (source) await openSource(source);
    } catch (error) {
      if (/PERMISSION/.test(error.code)) explainDeniedPermission(source);
      else onReject(t('pickFailed'));
    }
  }

  function chooseSource(source) {
    chosenSource.current = source;
    onClose();
  }

  function openSettings() {
    permissionSheet.close();
    files.openSettings();
  }

  return (
    <>
      <Sheet
        title={t(isImageOnly ? 'addPhoto' : 'addFile')}
        isOpen={isOpen}
        onClose={onClose}
        onClosed={openChosenSource}
      >
        <Stack gap="none">
          {(isImageOnly ? IMAGE_SOURCES : ALL_SOURCES).map(({ name, icon, tone }) => (
            <ListItem
              key={name}
              aria-label={t(`sources.${name}.title`)}
              icon={icon}
              tone={tone}
              title={t(`sources.${name}.title`)}
              subtitle={t(`sources.${name}.hint`)}
              onPress={() => chooseSource(name)}
            />
          ))}
        </Stack>
      </Sheet>
      <CameraModal
        isOpen={camera.isOpen}
        onClose={camera.close}
        onCapture={(uri) => prepareAssets([{ uri, mime: JPEG_MIME }])}
      />
      <ConfirmSheet
        title={t(`sources.${deniedSource}.deniedTitle`)}
        message={t(`sources.${deniedSource}.deniedMessage`)}
        confirmLabel={t('common:actions.openSettings')}
        isDestructive={false}
        isOpen={permissionSheet.isOpen}
        onClose={permissionSheet.close}
        onConfirm={openSettings}
      />
    </>
  );
}
