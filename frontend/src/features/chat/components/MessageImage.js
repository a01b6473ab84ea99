import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components';
import { FileImage } from '@/features/files/components/FileImage';
import { ROUTES } from '@/navigation/routes';
import { createStyles, radius } from '@/theme';

import { useQueuedImageQuery } from '../api/chatQueries';

export function SentImage({ fileId }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('openPhoto')}
      onPress={() => navigation.navigate(ROUTES.FILE_VIEWER, { file: { id: fileId } })}
    >
      <FileImage fileId={fileId} label={t('photo')} contentFit="cover" style={styles.image} />
    </Touchable>
  );
}

export function QueuedImage({ imageId }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { data: pickedFile } = useQueuedImageQuery(imageId);
  return (
    <Image
      accessible
      accessibilityLabel={t('photo')}
      source={pickedFile?.uri}
      cachePolicy="none"
      style={styles.image}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: {
    width: 224,
    height: 168,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));
