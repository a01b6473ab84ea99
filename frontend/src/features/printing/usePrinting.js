import { useMutation } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { getAdapters } from '@/services/adapters';
import { registerLocalDataCleaner } from '@/services/session';
import { showToast } from '@/services/toasts';

function showFailure() {
  showToast(i18n.t('prescriptions:printing.failed'), 'danger');
}

/** `mutate(html)` opens the system's print dialog. */
export function usePrintMutation() {
  return useMutation({
    mutationFn: (html) => getAdapters().printing.printHtml(html),
    onError: showFailure,
  });
}

/** `mutate({ html, fileName })` makes a PDF and opens the system's share sheet. */
export function useSharePdfMutation() {
  return useMutation({
    mutationFn: ({ html, fileName }) => getAdapters().printing.sharePdf(html, fileName),
    onError: showFailure,
  });
}

registerLocalDataCleaner(() => getAdapters().printing.deleteExportedFiles());
