import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Divider, Icon, ListItem, Row, Text } from '@/components';
import { MODE_ICONS } from '@/features/doctors/labels';
import { LabOrderCard } from '@/features/labs/components/LabOrderCard';
import { formatCourseDates, formatMedicationName } from '@/features/medications/medicationText';
import { VisitNoteBody } from '@/features/visitNotes/components/VisitNoteBody';
import { assessVital } from '@/features/vitals/assessVital';
import { AssessmentBadge } from '@/features/vitals/components/AssessmentBadge';
import { VitalRow } from '@/features/vitals/components/VitalRow';
import { getVitalNameKey } from '@/features/vitals/vitalTypes';
import { formatDoctorName, formatTime, joinDetails, joinList } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

const chevron = <Icon icon={ChevronRight} color="secondary" isDirectional />;

function AppointmentEntry({ id, at, record, navigate }) {
  const { t } = useTranslation('patientRecords');
  const isOwn = useCurrentUser().id === record.doctorId;
  const openDetail = () => navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id });
  return (
    <Card onPress={isOwn ? openDetail : undefined}>
      <ListItem
        icon={MODE_ICONS[record.mode]}
        title={t(`timeline.appointments.${record.mode}`)}
        subtitle={joinDetails(!isOwn && formatDoctorName(record.doctorName), formatTime(at))}
        trailing={
          record.isCompleted ? (
            isOwn && chevron
          ) : (
            <Badge tone="primary" label={t('timeline.booked')} />
          )
        }
        isFlush
      />
      {record.note && (
        <>
          <Divider />
          <VisitNoteBody note={record.note} />
        </>
      )}
    </Card>
  );
}

function VitalEntry({ at, record, patient, navigate }) {
  const { t } = useTranslation();
  const assessment = assessVital(record, patient.dob);
  return (
    <Card
      onPress={() => navigate(ROUTES.VITAL_DETAIL, { patientId: patient.id, type: record.type })}
    >
      <VitalRow
        vital={record}
        subtitle={joinDetails(t(getVitalNameKey(record)), formatTime(at))}
        trailing={chevron}
        isFlush
      />
      {assessment && (
        <Row>
          <AssessmentBadge assessment={assessment} />
        </Row>
      )}
    </Card>
  );
}

function MedicationEntry({ id, record, patient, navigate }) {
  useTranslation();
  return (
    <Card
      onPress={() =>
        navigate(ROUTES.MEDICATION_DETAIL, { patientId: patient.id, medicationId: id })
      }
    >
      <ListItem
        icon={Pill}
        tone="accent"
        title={formatMedicationName(record)}
        subtitle={formatCourseDates(record)}
        trailing={chevron}
        isFlush
      />
    </Card>
  );
}

function PrescriptionEntry({ id, record, navigate }) {
  const { t } = useTranslation('patientRecords');
  return (
    <Card onPress={() => navigate(ROUTES.PRESCRIPTION_DETAIL, { prescriptionId: id })}>
      <ListItem
        icon={FileText}
        tone="info"
        title={t('timeline.prescription')}
        subtitle={formatDoctorName(record.doctorName)}
        trailing={chevron}
        isFlush
      />
      <Text variant="small" numberOfLines={3}>
        {joinList(record.drugs)}
      </Text>
    </Card>
  );
}

function LabOrderEntry({ record }) {
  return <LabOrderCard labOrder={record} />;
}

const COMPONENT_BY_TYPE = {
  appointment: AppointmentEntry,
  vital: VitalEntry,
  medication: MedicationEntry,
  prescription: PrescriptionEntry,
  lab_order: LabOrderEntry,
};

/** @param {{ entry: import('@/services/apiTypes').TimelineEntry }} props */
export function TimelineCard({ entry, patient }) {
  const { navigate } = useNavigation();
  const Entry = COMPONENT_BY_TYPE[entry.type];
  return <Entry {...entry} patient={patient} navigate={navigate} />;
}
