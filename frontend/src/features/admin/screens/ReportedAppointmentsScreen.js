import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  DetailRow,
  ListItem,
  Notice,
  QueryList,
  Row,
  Screen,
  SkeletonList,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDateTime, formatDoctorName, formatMoney, joinDetails } from '@/i18n/format';
import { showToast } from '@/services/toasts';

import { useAppointmentReportsQuery, useResolveReportMutation } from '../api/overviewQueries';
import { ReasonSheet } from '../components/ReasonSheet';

export function ReportedAppointmentsScreen() {
  const { t } = useTranslation('admin');
  const query = useAppointmentReportsQuery();
  const resolveReport = useResolveReportMutation();
  const sheet = useDisclosure();
  const [selection, setSelection] = useState(null);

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
          isOpen={sheet.isOpen}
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

function ReportCard({ report, onResolve }) {
  const { t } = useTranslation('admin');
  return (
    <Card>
      <ListItem
        isFlush
        leading={<Avatar name={report.accountName} />}
        title={report.accountName}
        subtitle={formatDateTime(report.reportedAt)}
      />
      <Notice tone="warning" message={t(`reports.reasons.${report.reason}`)} />
      <DetailRow label={t('common:roles.doctor')} value={formatDoctorName(report.doctorName)} />
      <DetailRow
        label={t('reports.visit')}
        value={joinDetails(formatDateTime(report.start), t(`common:modes.${report.mode}`))}
      />
      <DetailRow label={t('reports.markedAs')} value={t(`reports.statuses.${report.status}`)} />
      <DetailRow label={t('reports.fee')} value={formatMoney(report.feePkr)} />
      <Row gap="sm">
        <Button
          fill
          variant="neutral"
          label={t('reports.dismiss.action')}
          onPress={() => onResolve('dismiss')}
        />
        <Button
          fill
          variant="tonal"
          label={t('reports.refund.action')}
          onPress={() => onResolve('refund')}
        />
      </Row>
    </Card>
  );
}
