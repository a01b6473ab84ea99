import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Field,
  ListItem,
  Notice,
  QueryView,
  Sheet,
  SkeletonList,
  Stack,
  Text,
} from '@/components';
import { formatDoctorName } from '@/i18n/format';

import { PatientRow } from './PatientRow';
import { SelectionMark } from './SelectionMark';
import { usePatientsQuery } from '../api/patientQueries';

function DestinationChoice({ preview, profiles, isLoading, onConfirm }) {
  const { t } = useTranslation('patients');
  const doctorName = formatDoctorName(preview.doctorName);
  const mergeTargets = profiles.filter((profile) => profile.dob === preview.dob);
  // Twins share a birth date, so a merge is preselected only when the name matches too.
  const sameNameTarget = mergeTargets.find(
    ({ name }) => name.toLowerCase() === preview.name.toLowerCase(),
  );
  const [targetId, setTargetId] = useState(sameNameTarget?.id ?? null);
  const addKey = profiles.length === 0 ? 'claim.addAsSelf' : 'claim.addAsFamily';
  const options = [
    ...mergeTargets.map(({ id, name }) => ({
      id,
      title: t('claim.merge', { name }),
      subtitle: t('claim.mergeHint'),
    })),
    { id: null, title: t(addKey), subtitle: t(`${addKey}Hint`) },
  ];

  return (
    <>
      <Card>
        <PatientRow patient={preview} isFlush>
          <Text variant="caption" color="secondary">
            {t('claim.createdBy', { doctorName })}
          </Text>
        </PatientRow>
      </Card>
      <Field label={t('claim.destination')}>
        <Stack role="radiogroup" gap="none">
          {options.map(({ id, ...texts }) => (
            <ListItem
              key={String(id)}
              role="radio"
              aria-checked={id === targetId}
              trailing={<SelectionMark isSelected={id === targetId} />}
              onPress={() => setTargetId(id)}
              {...texts}
            />
          ))}
        </Stack>
      </Field>
      {targetId ? (
        <Notice tone="warning" message={t('claim.mergeNotice')} />
      ) : (
        <Notice message={t('claim.addNotice', { doctorName })} />
      )}
      <Button
        label={t('claim.confirm')}
        isLoading={isLoading}
        onPress={() => onConfirm(targetId)}
      />
    </>
  );
}

/** `onConfirm` receives the id of the profile to merge into, or null to add a new profile. */
export function ClaimDestinationSheet({ isOpen, onClose, onClosed, ...choiceProps }) {
  const { t } = useTranslation('patients');
  const query = usePatientsQuery();
  return (
    <Sheet isOpen={isOpen} title={t('claim.title')} onClose={onClose} onClosed={onClosed}>
      <QueryView query={query} skeleton={<SkeletonList count={2} />} isCompact>
        {({ items }) => <DestinationChoice profiles={items} {...choiceProps} />}
      </QueryView>
    </Sheet>
  );
}
