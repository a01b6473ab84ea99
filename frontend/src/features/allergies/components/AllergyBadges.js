import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge, getVisibleData, Row, Skeleton, SkeletonBlock } from '@/components';

import { useAllergySummaryQuery } from '../api/allergyQueries';

/** @param {{ summary: import('@/services/apiTypes').AllergySummary }} props */
export function AllergyBadges({ summary: { items, hasNoKnownAllergies } }) {
  const { t } = useTranslation('allergies');
  return (
    <Row gap="sm" wrap>
      {items.map(({ substance }, index) => (
        <Badge key={index} tone="danger" icon={TriangleAlert} label={t('badge', { substance })} />
      ))}
      {hasNoKnownAllergies && <Badge tone="success" icon={ShieldCheck} label={t('noneKnown')} />}
      {items.length === 0 && !hasNoKnownAllergies && (
        <Badge tone="warning" icon={Info} label={t('notRecorded')} />
      )}
    </Row>
  );
}

/** A failure is shown, because an empty space would read as "no allergies". */
export function PatientAllergyBadges({ patientId }) {
  const { t } = useTranslation('allergies');
  const query = useAllergySummaryQuery(patientId);
  const summary = getVisibleData(query);
  if (summary) return <AllergyBadges summary={summary} />;
  if (query.isFetching)
    return (
      <Skeleton>
        <SkeletonBlock width={140} height={24} />
      </Skeleton>
    );
  return (
    <Row>
      <Badge tone="warning" icon={TriangleAlert} label={t('notLoaded')} />
    </Row>
  );
}
