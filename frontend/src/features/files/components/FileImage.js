import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, Stack, Text } from '@/components';
import { useTheme } from '@/theme';

import { useFileContentQuery } from '../api/fileQueries';

/** A stored image. `style` gives it a size. */
export function FileImage({ fileId, label, contentFit = 'contain', style }) {
  const { t } = useTranslation('files');
  const { colors } = useTheme();
  const { data, isFetching } = useFileContentQuery(fileId);

  if (data) {
    return (
      <Image
        source={{ uri: data.uri }}
        recyclingKey={fileId}
        accessible
        accessibilityLabel={label ?? t('photo')}
        cachePolicy="none"
        contentFit={contentFit}
        style={style}
      />
    );
  }
  return (
    <Stack
      align="center"
      justify="center"
      gap="xs"
      style={[styles.placeholder, { backgroundColor: colors.inset }, style]}
    >
      {isFetching ? (
        <ActivityIndicator aria-label={t('common:states.loading')} color={colors.primary} />
      ) : (
        <>
          <Icon icon={ImageOff} color="secondary" />
          <Text variant="caption" color="secondary" isCentered>
            {t('photoUnavailable')}
          </Text>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ placeholder: { overflow: 'hidden' } });
