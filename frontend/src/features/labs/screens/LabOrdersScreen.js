import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen } from '@/components';
import { CompactProfileSwitcher } from '@/features/patients/components/ProfileSwitcher';
import { ROUTES } from '@/navigation/routes';
import { useActivePatientId } from '@/services/activePatient';

import { LabOrderList } from '../components/LabOrderList';

export function LabOrdersScreen({ navigation, route }) {
  const { t } = useTranslation('labs');
  const activePatientId = useActivePatientId();
  const requestedPatientId = route.params?.patientId;
  const patientId = requestedPatientId ?? activePatientId;
  const actions = (
    <>
      {!requestedPatientId && <CompactProfileSwitcher />}
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('result.add')}
        onPress={() => navigation.navigate(ROUTES.LAB_RESULT_EDITOR, { patientId })}
      />
    </>
  );
  return (
    <Screen title={t('title')} action={actions} isScrollable={false}>
      <LabOrderList patientId={patientId} />
    </Screen>
  );
}
