import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components';
import { translateSuggestion } from '@/features/medicalHistory/suggestions';

import { CONDITION_KEYS, formatRelation } from '../familyHistoryForm';

/** It also takes the props of `ListItem`. */
export function FamilyHistoryRow({ entry, ...props }) {
  useTranslation();
  return (
    <ListItem
      icon={Users}
      tone="accent"
      title={translateSuggestion(entry.condition, CONDITION_KEYS)}
      subtitle={formatRelation(entry.relation)}
      {...props}
    />
  );
}
