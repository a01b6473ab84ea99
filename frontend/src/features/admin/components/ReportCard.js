import { useTranslation } from 'react-i18next';

import { Avatar, Button, Card, DetailRow, ListItem, Notice, Row } from '@/components';
import { formatDateTime, formatDoctorName, formatMoney, joinDetails } from '@/i18n/format';

export function ReportCard({ report, onResolve }) {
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
      <Row gap="sm" wrap>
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
