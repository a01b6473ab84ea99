import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen, SkeletonList } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatMoney } from '@/i18n/format';
import { showToast } from '@/services/toasts';

import { useAppointmentReportsQuery, useResolveReportMutation } from '../api/reportQueries';
import { ReasonSheet } from '../components/ReasonSheet';
import { ReportCard } from '../components/ReportCard';

export function ReportedAppointmentsScreen() {
  const { t } = useTranslation('admin');
  const query = useAppointmentReportsQuery();
  const resolveReport = useResolveReportMutation();
  const sheet = useDisclosure();
  const [selection, setSelection] = useState(null);
  // Another admin, or an attempt whose reply was lost, can decide it while the sheet is open.
  const isSelectionListed = query.data?.items.some(({ id }) => id === selection?.report.id);

  function openSheet(report, action) {
    setSelection({ report, action });
    sheet.open();
  }

  async function submitReason(reason) {
    const { report, action } = selection;
    await resolveReport.mutateAsync({ appointmentId: report.id, action, reason });
    showToast(t(`reports.${action}.done`));
  }

  return (
    <Screen title={t('reports.title')} isScrollable={false}>
      <QueryList
        query={query}
        skeleton={<SkeletonList count={2} bodyHeight={180} />}
        renderItem={(report) => (
          <ReportCard report={report} onResolve={(action) => openSheet(report, action)} />
        )}
        emptyState={{
          icon: CalendarCheck,
          tone: 'success',
          title: t('reports.empty'),
          message: t('reports.emptyMessage'),
        }}
      />
      {selection && (
        <ReasonSheet
          isOpen={sheet.isOpen && isSelectionListed}
          title={t(`reports.${selection.action}.title`)}
          message={t(`reports.${selection.action}.message`, {
            name: selection.report.accountName,
            amount: formatMoney(selection.report.feePkr),
          })}
          confirmLabel={t(`reports.${selection.action}.confirm`)}
          onSubmit={submitReason}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
