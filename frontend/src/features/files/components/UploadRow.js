import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, ListItem, Row, Text } from '@/components';
import { getErrorMessage } from '@/services/apiError';
import { createStyles, radius, spacing } from '@/theme';

import { FileThumbnail } from './FileThumbnail';

/** An upload of `useUploads`: its progress, or its error with a retry button. */
export function UploadRow({ upload, onRetry, onRemove }) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { pickedFile, progress, error } = upload;
  const { name, mime, uri } = pickedFile;
  const percent = Math.round(progress * 100);

  const actions = (
    <Row gap="none">
      {error && (
        <IconButton
          icon={RotateCw}
          variant="tonal"
          label={t('retryUpload', { name })}
          onPress={() => onRetry(upload)}
        />
      )}
      <IconButton
        icon={X}
        variant="plain"
        isFlush
        label={t('cancelUpload', { name })}
        onPress={() => onRemove(upload)}
      />
    </Row>
  );
  return (
    <View>
      <ListItem
        leading={<FileThumbnail mime={mime} uri={uri} />}
        title={name}
        subtitle={error ? t('uploadFailed') : t('uploadProgress', { percent })}
        trailing={actions}
      />
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.status}>
          {getErrorMessage(error)}
        </Text>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={name}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.status, styles.track]}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  status: { marginBottom: spacing.md },
  track: { borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
