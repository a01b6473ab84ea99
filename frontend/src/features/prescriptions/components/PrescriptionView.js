import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListItem, Notice, Text } from '@/components';
import { formatDate, formatDoctorName } from '@/i18n/format';
import { useCurrentUser } from '@/services/currentUser';
import { toPakistanDate } from '@/utils/dates';

import { PatientSummary } from './PatientSummary';
import { PrescriptionItemCard } from './PrescriptionItemCard';
import { formatIssueDetails, getDisplayedStatus } from '../prescriptionStatus';

function VersionNotice({ prescription: { deleted, version, latestVersion, updatedAt } }) {
  const { t } = useTranslation('prescriptions');
  if (deleted) return <Notice tone="danger" message={t('detail.deletedNotice')} />;
  if (version < latestVersion)
    return <Notice tone="warning" message={t('detail.replacedNotice')} />;
  if (version === 1) return null;
  return <Notice message={t('changedOn', { date: formatDate(toPakistanDate(updatedAt)) })} />;
}

/**
 * @param {object} props
 * @param {import('@/services/apiTypes').PrescriptionDocument} props.prescription
 * @param {(item: object) => import('react').ReactNode} [props.renderItemAction]
 */
export function PrescriptionView({ prescription, renderItemAction }) {
  const { t } = useTranslation('prescriptions');
  const isDoctor = useCurrentUser().role === 'doctor';
  const { prescriber, patient, allergies, items, notes, safetyOverride } = prescription;
  return (
    <>
      <VersionNotice prescription={prescription} />
      <ListItem
        leading={<Avatar name={prescriber.name} />}
        title={formatDoctorName(prescriber.name)}
        subtitle={formatIssueDetails(prescription)}
        isFlush
      />
      <PatientSummary patient={patient} allergies={allergies} />
      {items.map((item) => (
        <PrescriptionItemCard
          key={item.id}
          item={{ ...item, status: getDisplayedStatus(prescription, item) }}
          isExpanded={isDoctor && !item.discontinuedAt}
        >
          {renderItemAction?.(item)}
        </PrescriptionItemCard>
      ))}
      {notes !== '' && (
        <Card gap="xs">
          <Text variant="bodyStrong">{t('notes')}</Text>
          <Text variant="small">{notes}</Text>
        </Card>
      )}
      {safetyOverride && (
        <Card gap="xs">
          <Text variant="bodyStrong">{t('detail.override')}</Text>
          {safetyOverride.conflicts.map(([drug, substance], index) => (
            <Text key={index} variant="smallMedium" color="warning">
              {t('detail.conflict', { drug, substance })}
            </Text>
          ))}
          <Text variant="small">{safetyOverride.reason}</Text>
        </Card>
      )}
    </>
  );
}
