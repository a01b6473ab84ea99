import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { getAdapters } from '@/services/adapters';
import { showToast } from '@/services/toasts';

import { extractBase64 } from '../fileContent';

export function PdfDocument({ uri }) {
  const { t } = useTranslation('files');
  const { files } = getAdapters();

  // The other app reads its copy lazily, so the copy stays until the user leaves this screen.
  useEffect(
    () => () => {
      files.deleteTemporaryFiles();
    },
    [files],
  );

  function openPdf() {
    files.openPdf(extractBase64(uri)).catch(() => showToast(t('noPdfApp'), 'danger'));
  }

  return (
    <EmptyState
      icon={FileText}
      tone="info"
      title={t('pdf')}
      message={t('pdfHint')}
      action={{ icon: ExternalLink, label: t('openPdf'), onPress: openPdf }}
    />
  );
}
