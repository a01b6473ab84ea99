import { useTranslation } from 'react-i18next';

import { Card, Divider, ListItem, Stack, Text } from '@/components';
import { useCurrentUser } from '@/services/currentUser';

import { capitalizeName, describeIngredients } from '../drugNames';
import { SEVERITIES } from '../severities';

export function formatDrugPair({ drugA, drugB }) {
  return `${capitalizeName(drugA)} + ${capitalizeName(drugB)}`;
}

/** A patient reads the plain note. A professional reads the clinical note first. */
export function InteractionCard({ interaction }) {
  const { t, i18n } = useTranslation('drugs');
  const isPatient = useCurrentUser().role === 'patient';
  const { severity, ingredientA, ingredientB, note, patientNote, source } = interaction;
  const title = formatDrugPair(interaction);
  return (
    <Card>
      <ListItem
        title={title}
        subtitle={describeIngredients(title, [ingredientA, ingredientB])}
        isFlush
        {...SEVERITIES[severity]}
      >
        <Text variant="smallStrong" color={SEVERITIES[severity].tone}>
          {t(`interactions.${severity}`)}
        </Text>
      </ListItem>
      <Text>{isPatient ? patientNote[i18n.language] : note}</Text>
      <Divider />
      <Stack gap="xs">
        <Text variant="smallStrong">
          {t(isPatient ? 'checker.nextStep' : 'checker.tellPatient')}
        </Text>
        <Text variant="small" color="secondary">
          {isPatient ? t(`checker.advice.${severity}`) : patientNote[i18n.language]}
        </Text>
      </Stack>
      <Text variant="caption" color="secondary">
        {t('checker.source', { source })}
      </Text>
    </Card>
  );
}
