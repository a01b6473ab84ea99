import { useTranslation } from 'react-i18next';

import { DetailRow, Divider } from '@/components';
import { MedicationCard } from '@/features/medications/components/MedicationCard';
import { formatDoseAmount } from '@/features/medications/medicationText';

/** @param {{ item: import('@/services/apiTypes').PrescriptionItem, isExpanded?: boolean }} props */
export function PrescriptionItemCard({ item, isExpanded, children }) {
  const { t } = useTranslation('prescriptions');
  return (
    <MedicationCard medication={item} isExpanded={isExpanded}>
      {item.quantity != null && (isExpanded || item.status !== 'stopped') && (
        <>
          <Divider />
          <DetailRow label={t('quantity')} value={formatDoseAmount(item.quantity, item.doseUnit)} />
        </>
      )}
      {children}
    </MedicationCard>
  );
}
