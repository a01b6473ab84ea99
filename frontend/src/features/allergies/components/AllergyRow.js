import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components';
import { translateSuggestion } from '@/features/medicalHistory/suggestions';
import { joinDetails } from '@/i18n/format';

import { SUBSTANCE_KEYS } from '../allergyForm';

const TONE_BY_SEVERITY = { mild: 'info', moderate: 'warning', severe: 'danger' };

/** It also takes the props of `ListItem`. */
export function AllergyRow({ allergy, ...props }) {
  const { t } = useTranslation('allergies');
  return (
    <ListItem
      icon={TriangleAlert}
      tone={TONE_BY_SEVERITY[allergy.severity]}
      title={translateSuggestion(allergy.substance, SUBSTANCE_KEYS)}
      subtitle={joinDetails(t(`severities.${allergy.severity}`), allergy.reaction)}
      {...props}
    />
  );
}
