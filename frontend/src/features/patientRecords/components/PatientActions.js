import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { Card, IconCircle, Row, Text, Touchable } from '@/components';
import { ClaimCodeSheet } from '@/features/patients/components/ClaimCodeSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ROUTES } from '@/navigation/routes';
import { createStyles, spacing } from '@/theme';

function ActionButton({ name, icon, tone, onPress }) {
  const { t } = useTranslation('patientRecords');
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <IconCircle icon={icon} tone={tone} />
      <Text variant="caption" isCentered>
        {t(`profile.actions.${name}`)}
      </Text>
    </Touchable>
  );
}

/** @param {{ patient: import('@/services/apiTypes').PatientOverview, appointmentId?: string }} props */
export function PatientActions({ patient, appointmentId }) {
  const { navigate } = useNavigation();
  const styles = useStyles();
  const claimSheet = useDisclosure();
  const patientId = patient.id;
  return (
    <Card style={styles.card}>
      <Row gap="none" align="flex-start" wrap>
        {Boolean(appointmentId) && (
          <>
            <ActionButton
              name="note"
              icon={NotebookPen}
              onPress={() => navigate(ROUTES.VISIT_NOTE_EDITOR, { appointmentId })}
            />
            <ActionButton
              name="chat"
              icon={MessageCircle}
              tone="accent"
              onPress={() => navigate(ROUTES.THREAD, { appointmentId })}
            />
          </>
        )}
        {patient.hasFullAccess && (
          <>
            <ActionButton
              name="orderLab"
              icon={FlaskConical}
              tone="warning"
              onPress={() => navigate(ROUTES.LAB_ORDER_EDITOR, { patientId })}
            />
            <ActionButton
              name="history"
              icon={HeartPulse}
              tone="danger"
              onPress={() => navigate(ROUTES.PATIENT_HISTORY, { patientId })}
            />
            <ActionButton
              name="doses"
              icon={CalendarCheck}
              tone="success"
              onPress={() => navigate(ROUTES.DOSE_HISTORY, { patientId })}
            />
          </>
        )}
        <ActionButton
          name="prescriptions"
          icon={FileText}
          tone="info"
          onPress={() => navigate(ROUTES.PRESCRIPTIONS, { patientId })}
        />
        {patient.isManagedByDoctor && (
          <ActionButton name="claimCode" icon={KeyRound} tone="accent" onPress={claimSheet.open} />
        )}
      </Row>
      <ClaimCodeSheet
        key={patientId}
        patient={patient}
        isOpen={claimSheet.isOpen}
        onClose={claimSheet.close}
      />
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm, gap: 0 },
  action: {
    width: isLargeText ? '50%' : '33.33%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));
