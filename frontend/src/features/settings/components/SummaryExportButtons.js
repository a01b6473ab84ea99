import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components';
import { usePrintMutation, useSharePdfMutation } from '@/features/printing/usePrinting';
import { getToday } from '@/utils/dates';

import { renderSummaryHtml } from '../summaryHtml';

export function SummaryExportButtons({ record }) {
  const { t } = useTranslation('settings');
  const printHtml = usePrintMutation();
  const sharePdf = useSharePdfMutation();
  const fileName = `health-summary-${getToday()}.pdf`;
  return (
    <Row gap="sm" wrap>
      <Button
        size="large"
        variant="tonal"
        icon={Printer}
        label={t('summary.print')}
        isLoading={printHtml.isPending}
        onPress={() => printHtml.mutate(renderSummaryHtml(record))}
      />
      <Button
        fill
        size="large"
        icon={Share2}
        label={t('summary.share')}
        isLoading={sharePdf.isPending}
        onPress={() => sharePdf.mutate({ html: renderSummaryHtml(record), fileName })}
      />
    </Row>
  );
}
