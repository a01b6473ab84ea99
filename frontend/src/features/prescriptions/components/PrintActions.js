import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '@/components';
import { usePrintMutation, useSharePdfMutation } from '@/features/printing/usePrinting';
import { toPakistanDate } from '@/utils/dates';

import { renderPrescriptionHtml } from '../prescriptionHtml';

/** A header's actions for printing a prescription and sharing it as a PDF. */
export function PrintActions({ prescription }) {
  const { t } = useTranslation('prescriptions');
  const print = usePrintMutation();
  const sharePdf = useSharePdfMutation();
  const isPending = print.isPending || sharePdf.isPending;
  const fileName = `prescription-${toPakistanDate(prescription.createdAt)}-v${prescription.version}.pdf`;
  return (
    <Row gap="sm">
      <IconButton
        icon={Share2}
        label={t('printing.sharePdf')}
        isDisabled={isPending}
        onPress={() => sharePdf.mutate({ html: renderPrescriptionHtml(prescription), fileName })}
      />
      <IconButton
        icon={Printer}
        label={t('printing.print')}
        isDisabled={isPending}
        onPress={() => print.mutate(renderPrescriptionHtml(prescription))}
      />
    </Row>
  );
}
