import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, QueryView, SectionHeader, SkeletonList } from '@/components';
import { joinList } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { PrescriptionCard } from './PrescriptionCard';
import { usePrescriptionsQuery, useRepeatablePrescriptionQuery } from '../api/prescriptionQueries';
import { listActiveItems } from '../prescriptionStatus';

function PrescribingActions({ patientId, appointmentId }) {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const { data: repeatable } = useRepeatablePrescriptionQuery(patientId);
  const openEditor = (shouldRepeatLast) =>
    navigation.navigate(ROUTES.PRESCRIPTION_EDITOR, { patientId, appointmentId, shouldRepeatLast });
  return (
    <ListCard>
      <ListItem icon={FilePlus} title={t('editor.newTitle')} onPress={() => openEditor(false)} />
      {repeatable && repeatable.appointmentId !== appointmentId && (
        <ListItem
          icon={Repeat}
          tone="info"
          title={t('editor.repeatLast')}
          subtitle={joinList([
            ...new Set(listActiveItems(repeatable.items).map((item) => item.drug)),
          ])}
          onPress={() => openEditor(true)}
        />
      )}
    </ListCard>
  );
}

function PrescriptionsOfAppointment({ appointment: { id, patientId, status } }) {
  const { t } = useTranslation('prescriptions');
  const canPrescribe = useCurrentUser().role === 'doctor' && status === 'confirmed';
  const query = usePrescriptionsQuery(patientId, { appointmentId: id });
  if (!canPrescribe && (query.isPending || query.data?.items.length === 0)) return null;
  return (
    <>
      <SectionHeader title={t('list.title')} />
      <QueryView query={query} skeleton={<SkeletonList count={1} />} isCompact>
        {({ items }) => items.map((item) => <PrescriptionCard key={item.id} prescription={item} />)}
      </QueryView>
      {canPrescribe && <PrescribingActions patientId={patientId} appointmentId={id} />}
    </>
  );
}

export function AppointmentPrescriptionsSection({ appointment }) {
  if (!['confirmed', 'completed'].includes(appointment.status)) return null;
  return <PrescriptionsOfAppointment appointment={appointment} />;
}
