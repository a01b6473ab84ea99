import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { Badge, QueryList, Row, SkeletonList } from '@/components';
import { ROUTES } from '@/navigation/routes';

import { MedicationCard } from './MedicationCard';
import { useMedicationsQuery } from '../api/medicationQueries';

function MedicationBadges({ medication }) {
  const { t } = useTranslation('medications');
  const { status, prescriptionId, schedule } = medication;
  if (status === 'stopped' || (schedule && !prescriptionId)) return null;
  return (
    <Row gap="sm" wrap>
      {Boolean(prescriptionId) && (
        <Badge icon={Stethoscope} tone="accent" label={t('prescribed')} />
      )}
      {!schedule && <Badge icon={BellOff} label={t('noReminder')} />}
    </Row>
  );
}

/** Ongoing, then scheduled, then stopped. It fills a `<Screen isScrollable={false}>`. */
export function MedicationList({ patientId }) {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  return (
    <QueryList
      query={useMedicationsQuery(patientId)}
      skeleton={<SkeletonList count={3} bodyHeight={58} />}
      emptyState={{
        icon: Pill,
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
        action: {
          label: t('list.add'),
          onPress: () => navigation.navigate(ROUTES.MEDICATION_EDITOR, { patientId }),
        },
      }}
      renderItem={(medication) => (
        <MedicationCard
          medication={medication}
          onPress={() =>
            navigation.navigate(ROUTES.MEDICATION_DETAIL, {
              patientId,
              medicationId: medication.id,
            })
          }
        >
          <MedicationBadges medication={medication} />
        </MedicationCard>
      )}
    />
  );
}
