import { useNavigation } from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';

import { getVisibleData, ListCard, ListItem } from '@/components';
import { usePatientQuery } from '@/features/patients/api/patientQueries';
import { isChild } from '@/features/vitals/assessVital';
import { ROUTES } from '@/navigation/routes';

const GROWTH_LINK = { name: 'growth', icon: Baby, routeName: ROUTES.CHILD_GROWTH };
const BMI_LINK = { name: 'bmi', icon: Calculator, routeName: ROUTES.BMI_CALCULATOR };

export function CalculatorLink({ patientId }) {
  const { t } = useTranslation('medicalHistory');
  const navigation = useNavigation();
  const patient = getVisibleData(usePatientQuery(patientId));
  if (!patient) return null;
  const { name, icon, routeName } = isChild(patient.dob) ? GROWTH_LINK : BMI_LINK;
  return (
    <ListCard>
      <ListItem
        icon={icon}
        title={t(`links.${name}.title`)}
        subtitle={t(`links.${name}.hint`)}
        onPress={() => navigation.navigate(routeName, { patientId })}
      />
    </ListCard>
  );
}
