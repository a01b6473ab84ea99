import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, Icon, ListCard, ListItem, SectionHeader, Text } from '@/components';
import { useCanEditRecord } from '@/features/medicalHistory/useCanEditRecord';
import { formatDate, joinDetails } from '@/i18n/format';
import { countDaysBetween } from '@/utils/dates';

import { formatChildAge } from '../formatChildAge';
import { INDICATOR_UNITS, listGrowthPoints } from '../growthPoints';
import { GrowthAssessment } from './GrowthAssessment';
import { GrowthChart } from './GrowthChart';
import { LatestMeasurement } from './LatestMeasurement';

function GrowthEntryRow({ entry, dob, onEdit }) {
  const { t } = useTranslation('growth');
  const canEdit = useCanEditRecord(entry.authorId) && !entry.isVital;
  return (
    <ListItem
      title={joinDetails(formatChildAge(dob, entry.date), formatDate(entry.date))}
      subtitle={joinDetails(
        entry.weightKg && t('sizes.weight', { size: `${entry.weightKg}\u00A0kg` }),
        entry.heightCm && t('sizes.height', { size: `${entry.heightCm}\u00A0cm` }),
        entry.headCm && t('sizes.head', { size: `${entry.headCm}\u00A0cm` }),
        entry.isVital && t('fromVitals'),
      )}
      trailing={canEdit && <Icon icon={Pencil} color="secondary" />}
      onPress={canEdit ? () => onEdit(entry) : undefined}
    />
  );
}

export function GrowthMeasurements({ child, entries, onEdit }) {
  const { t } = useTranslation('growth');
  const [indicator, setIndicator] = useState('weight');
  const points = listGrowthPoints(entries, child, indicator);
  const latestPoint = points.at(-1);
  // The sort is stable, so reversing first puts the latest of one day's entries on top.
  const sortedEntries = [...entries]
    .reverse()
    .sort((first, second) => countDaysBetween(first.date, second.date));

  return (
    <>
      <ChipGroup
        label={t('indicator')}
        options={Object.keys(INDICATOR_UNITS).map((value) => ({
          value,
          label: t(`indicators.${value}`),
        }))}
        value={indicator}
        onChange={setIndicator}
        isScrollable
      />
      <Card gap="sm">
        {latestPoint ? (
          <LatestMeasurement point={latestPoint} dob={child.dob} />
        ) : (
          <Text variant="small" color="secondary">
            {t(`prompts.${indicator}`)}
          </Text>
        )}
        <GrowthChart child={child} indicator={indicator} points={points} />
        {latestPoint && <GrowthAssessment point={latestPoint} sex={child.sex} />}
      </Card>
      {entries.length > 0 && (
        <>
          <SectionHeader title={t('allMeasurements')} />
          <ListCard>
            {sortedEntries.map((entry) => (
              <GrowthEntryRow key={entry.id} entry={entry} dob={child.dob} onEdit={onEdit} />
            ))}
          </ListCard>
        </>
      )}
      <Text variant="caption" color="secondary">
        {t('credit')}
      </Text>
    </>
  );
}
