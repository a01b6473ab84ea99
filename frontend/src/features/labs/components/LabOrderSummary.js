import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Divider, ListItem, Notice } from '@/components';
import { formatDate, formatDoctorName } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

import { LabOrderBadges } from './LabOrderBadges';

/** @param {{ labOrder: import('@/services/apiTypes').LabOrderDetail }} props */
export function LabOrderSummary({ labOrder }) {
  const { t } = useTranslation('labs');
  const { testName, patientName, doctorName, orderedAt, testedOn, instructions } = labOrder;
  return (
    <Card>
      <ListItem
        icon={FlaskConical}
        tone="warning"
        title={testName}
        subtitle={patientName}
        isFlush
      />
      <LabOrderBadges labOrder={labOrder} />
      <Divider />
      {doctorName !== null && (
        <>
          <DetailRow label={t('detail.orderedBy')} value={formatDoctorName(doctorName)} />
          <DetailRow label={t('detail.orderedOn')} value={formatDate(toPakistanDate(orderedAt))} />
        </>
      )}
      {testedOn !== null && <DetailRow label={t('fields.testedOn')} value={formatDate(testedOn)} />}
      {instructions !== '' && <Notice title={t('fields.instructions')} message={instructions} />}
    </Card>
  );
}
