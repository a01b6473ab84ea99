import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen, SkeletonList } from '@/components';
import { CompactProfileSwitcher } from '@/features/patients/components/ProfileSwitcher';
import { ROUTES } from '@/navigation/routes';
import { useActivePatientId } from '@/services/activePatient';
import { useCurrentUser } from '@/services/currentUser';

import { usePrescriptionsQuery } from '../api/prescriptionQueries';
import { PrescriptionCard } from '../components/PrescriptionCard';

export function PrescriptionsScreen({ navigation, route }) {
  const { t } = useTranslation('prescriptions');
  const { role } = useCurrentUser();
  const activePatientId = useActivePatientId();
  const fixedPatientId = route.params?.patientId;
  const query = usePrescriptionsQuery(fixedPatientId ?? activePatientId);
  return (
    <Screen
      title={t('list.title')}
      isScrollable={false}
      action={!fixedPatientId && <CompactProfileSwitcher />}
    >
      <QueryList
        query={query}
        skeleton={<SkeletonList count={3} bodyHeight={64} />}
        renderItem={(prescription) => <PrescriptionCard prescription={prescription} />}
        emptyState={{
          icon: FileText,
          title: t('list.emptyTitle'),
          message: t(`list.emptyMessage.${role}`),
          action: role === 'patient' && {
            label: t('list.findDoctor'),
            onPress: () => navigation.navigate(ROUTES.DOCTOR_SEARCH),
          },
        }}
      />
    </Screen>
  );
}
