import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { ROUTES } from '@/navigation/routes';

export function NoDosesState({ patientId, isCompact }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Pill}
      title={t('today.emptyTitle')}
      message={t('today.emptyMessage')}
      action={{
        label: t('medications:list.add'),
        icon: Plus,
        variant: isCompact ? 'tonal' : 'primary',
        onPress: () => navigation.navigate(ROUTES.MEDICATION_EDITOR, { patientId }),
      }}
      isCompact={isCompact}
    />
  );
}
