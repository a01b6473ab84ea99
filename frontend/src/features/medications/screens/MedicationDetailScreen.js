import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import {
  Button,
  getVisibleData,
  IconButton,
  ListCard,
  ListItem,
  QueryView,
  Screen,
  SkeletonList,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { useDeleteMedicationMutation, useMedicationQuery } from '../api/medicationQueries';
import { DeleteMedicationSheet } from '../components/DeleteMedicationSheet';
import { MedicationCard } from '../components/MedicationCard';
import { ReminderTimesSection } from '../components/ReminderTimesSection';
import { StopMedicationButton } from '../components/StopMedicationButton';

function canEditMedication(medication, user) {
  if (!medication || medication.prescriptionId) return false;
  return user.role === 'patient' || medication.authorId === user.id;
}

export function MedicationDetailScreen({ navigation, route }) {
  const { t } = useTranslation('medications');
  const { patientId, medicationId } = route.params;
  const user = useCurrentUser();
  const deletionSheet = useDisclosure();
  const deletion = useDeleteMedicationMutation(patientId, medicationId);
  // A refetch would show "Not found" while the sheet and the screen close.
  const query = useMedicationQuery(patientId, medicationId, {
    enabled: !deletion.isPending && !deletion.isSuccess,
  });
  const isEditable = canEditMedication(getVisibleData(query), user);
  const isPatient = user.role === 'patient';

  const editButton = (
    <Button
      size="large"
      icon={Pencil}
      label={t('editor.editTitle')}
      onPress={() => navigation.navigate(ROUTES.MEDICATION_EDITOR, { patientId, medicationId })}
    />
  );
  return (
    <Screen
      title={t('detail.title')}
      action={
        isEditable && (
          <IconButton icon={Trash} label={t('delete.action')} onPress={deletionSheet.open} />
        )
      }
      footer={isEditable && editButton}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList count={2} bodyHeight={72} />}>
        {(medication) => (
          <>
            <MedicationCard medication={medication} isExpanded />
            {isPatient && medication.status !== 'stopped' && (
              <ReminderTimesSection medication={medication} />
            )}
            <ListCard>
              {Boolean(medication.prescriptionId) && (
                <ListItem
                  icon={FileText}
                  tone="accent"
                  title={t('detail.viewPrescription')}
                  subtitle={t('detail.prescribedNote')}
                  onPress={() =>
                    navigation.navigate(ROUTES.PRESCRIPTION_DETAIL, {
                      prescriptionId: medication.prescriptionId,
                    })
                  }
                />
              )}
              <ListItem
                icon={CalendarCheck}
                tone="info"
                title={t('detail.doseHistory')}
                subtitle={t('detail.doseHistoryNote')}
                onPress={() => navigation.navigate(ROUTES.DOSE_HISTORY, { patientId })}
              />
            </ListCard>
            {isPatient && <StopMedicationButton medication={medication} />}
          </>
        )}
      </QueryView>
      {query.data && (
        <DeleteMedicationSheet
          medication={query.data}
          mutation={deletion}
          isOpen={deletionSheet.isOpen}
          onClose={deletionSheet.close}
        />
      )}
    </Screen>
  );
}
