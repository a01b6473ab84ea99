import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Icon,
  ListCard,
  ListItem,
  QueryView,
  Screen,
  SkeletonList,
  Text,
} from '@/components';
import { ROUTES } from '@/navigation/routes';

import { usePatientsQuery } from '../api/patientQueries';
import { PatientRow } from '../components/PatientRow';

export function FamilyScreen({ navigation }) {
  const { t } = useTranslation('patients');
  const query = usePatientsQuery();
  return (
    <Screen
      title={t('family.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          size="large"
          icon={UserPlus}
          label={t('family.add')}
          onPress={() => navigation.navigate(ROUTES.PATIENT_WIZARD)}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonList count={3} />}>
        {({ items }) => (
          <>
            <Text variant="small" color="secondary">
              {t('family.intro')}
            </Text>
            <ListCard>
              {items.map((patient) => (
                <PatientRow
                  key={patient.id}
                  patient={patient}
                  accessibilityHint={t('common:actions.edit')}
                  trailing={<Icon icon={Pencil} color="secondary" />}
                  onPress={() =>
                    navigation.navigate(ROUTES.PATIENT_EDITOR, { patientId: patient.id })
                  }
                />
              ))}
            </ListCard>
            <ListCard>
              <ListItem
                icon={KeyRound}
                tone="info"
                title={t('family.claim')}
                subtitle={t('family.claimHint')}
                onPress={() => navigation.navigate(ROUTES.CLAIM_RECORD)}
              />
            </ListCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
