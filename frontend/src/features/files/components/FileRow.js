import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListItem, Row, Stack } from '@/components';
import { formatDate, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { toPakistanDate } from '@/utils/dates';

import { useFileContentQuery } from '../api/fileQueries';
import { formatFileSize, PDF_MIME } from '../fileContent';
import { FileThumbnail } from './FileThumbnail';

/** Opens the viewer. `trailing` is outside the pressable area, so it can be a button. */
export function FileRow({ file, trailing, isFlush }) {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  // A row never downloads: that would cost mobile data, and count as a read of the file.
  const cachedContent = useFileContentQuery(file.id, { enabled: false }).data;
  return (
    <Row gap="xs">
      <Stack fill>
        <ListItem
          leading={<FileThumbnail mime={file.mime} uri={cachedContent?.uri} />}
          title={file.label || t(file.mime === PDF_MIME ? 'pdf' : 'photo')}
          subtitle={joinDetails(
            formatDate(toPakistanDate(file.createdAt)),
            formatFileSize(file.size),
          )}
          trailing={trailing ? false : undefined}
          isFlush={isFlush}
          onPress={() => navigation.navigate(ROUTES.FILE_VIEWER, { file })}
        />
      </Stack>
      {trailing}
    </Row>
  );
}
