import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryView, Screen, Skeleton, SkeletonBlock } from '@/components';
import { formatDate } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

import { useFileContentQuery } from '../api/fileQueries';
import { PdfDocument } from '../components/PdfDocument';
import { ZoomableImage } from '../components/ZoomableImage';
import { PDF_MIME } from '../fileContent';

export function FileViewerScreen({ route }) {
  const { id, label, createdAt } = route.params.file;
  const { t } = useTranslation('files');
  const query = useFileContentQuery(id);
  const title = label || t('file');

  return (
    <Screen
      title={title}
      subtitle={createdAt && formatDate(toPakistanDate(createdAt))}
      isScrollable={!getVisibleData(query)}
    >
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={420} />
          </Skeleton>
        }
      >
        {({ mime, uri }) =>
          mime === PDF_MIME ? <PdfDocument uri={uri} /> : <ZoomableImage uri={uri} label={title} />
        }
      </QueryView>
    </Screen>
  );
}
