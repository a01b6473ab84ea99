import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { View } from 'react-native';

import { IconCircle } from '@/components';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { PDF_MIME } from '../fileContent';

/** The image when its `uri` is at hand, and otherwise an icon of the file's type. */
export function FileThumbnail({ mime, uri }) {
  const styles = useStyles();
  if (mime === PDF_MIME) return <IconCircle icon={FileText} tone="info" />;
  if (!uri) return <IconCircle icon={ImageIcon} tone="accent" />;
  return (
    <View aria-hidden>
      <Image source={{ uri }} cachePolicy="none" contentFit="contain" style={styles.image} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: spacing.sm,
    backgroundColor: colors.inset,
  },
}));
