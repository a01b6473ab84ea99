import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components';
import { joinDetails } from '@/i18n/format';

const TONE_BY_SEVERITY = { mild: 'info', moderate: 'warning', severe: 'danger' };

/** It also takes the props of `ListItem`. */
export function AllergyRow({ allergy, ...props }) {
  const { t } = useTranslation('allergies');
  return (
    <ListItem
      icon={TriangleAlert}
      tone={TONE_BY_SEVERITY[allergy.severity]}
      title={allergy.substance}
      subtitle={joinDetails(t(`severities.${allergy.severity}`), allergy.reaction)}
      {...props}
    />
  );
}
