import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen } from '@/components';
import { CompactProfileSwitcher } from '@/features/patients/components/ProfileSwitcher';
import { usePatientSubtitle } from '@/features/patients/usePatientSubtitle';
import { ROUTES } from '@/navigation/routes';
import { useActivePatientId } from '@/services/activePatient';

import { LabOrderList } from '../components/LabOrderList';

export function LabOrdersScreen({ navigation }) {
  const { t } = useTranslation('labs');
  const patientId = useActivePatientId();
  const subtitle = usePatientSubtitle(patientId);
  const actions = (
    <>
      <CompactProfileSwitcher />
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('result.add')}
        onPress={() => navigation.navigate(ROUTES.LAB_RESULT_EDITOR, { patientId })}
      />
    </>
  );
  return (
    <Screen title={t('title')} subtitle={subtitle} action={actions} isScrollable={false}>
      <LabOrderList patientId={patientId} />
    </Screen>
  );
}
