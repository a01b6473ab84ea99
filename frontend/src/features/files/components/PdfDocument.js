import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { SectionScrollView } from '@/features/medicalHistory/components/SectionScrollView';
import { getAdapters } from '@/services/adapters';
import { showToast } from '@/services/toasts';

import { extractBase64 } from '../fileContent';

/** Shows a PDF where the platform can draw one, and otherwise opens it in another app. */
export function PdfDocument({ uri }) {
  const { t } = useTranslation('files');
  const { files } = getAdapters();
  const base64 = extractBase64(uri);

  // A reader loads pages on demand, so its copy stays until the user leaves this screen.
  useEffect(
    () => () => {
      files.deleteTemporaryFiles();
    },
    [files],
  );

  function openPdf() {
    files.openPdf(base64).catch(() => showToast(t('noPdfApp'), 'danger'));
  }

  if (files.PdfView) return <files.PdfView base64={base64} />;
  return (
    <SectionScrollView>
      <EmptyState
        icon={FileText}
        tone="info"
        title={t('pdf')}
        message={t('pdfHint')}
        action={{ icon: ExternalLink, label: t('openPdf'), onPress: openPdf }}
      />
    </SectionScrollView>
  );
}
