/** The composer's photo. Both parts are memoised, so that typing does not render them. */
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, ListItem, UnsavedChangesGuard } from '@/components';
import { FilePicker } from '@/features/files/components/FilePicker';
import { useDisclosure } from '@/hooks/useDisclosure';
import { radius } from '@/theme';

export const AddPhotoButton = memo(function AddPhotoButton({ isDisabled, onPick }) {
  const { t } = useTranslation('files');
  const picker = useDisclosure();
  return (
    <>
      <IconButton
        icon={Camera}
        label={t('addPhoto')}
        isDisabled={isDisabled}
        onPress={picker.open}
      />
      <FilePicker isOpen={picker.isOpen} onClose={picker.close} onPick={onPick} isImageOnly />
    </>
  );
});

/** Shown before sending: the system's picker returns on one tap, and a sent photo cannot be deleted. */
export const AttachedPhoto = memo(function AttachedPhoto({ photo, title, onChange }) {
  const { t } = useTranslation('chat');
  return (
    <>
      <ListItem
        isFlush
        leading={
          <Image
            accessibilityLabel={t('photo')}
            source={photo.uri}
            cachePolicy="none"
            style={styles.thumbnail}
          />
        }
        title={title}
        trailing={
          <IconButton
            icon={X}
            variant="plain"
            label={t('removePhoto')}
            onPress={() => onChange(null)}
          />
        }
      />
      <UnsavedChangesGuard
        hasUnsavedChanges
        title={t('unsentPhoto.title')}
        message={t('unsentPhoto.message')}
        cancelLabel={t('unsentPhoto.keep')}
      />
    </>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: radius.control },
});
