import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListItem, Row, Text } from '@/components';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { formatPaisa } from '../formatEarnings';

/** @param {{ consultation: import('@/services/apiTypes').PaidConsultation }} props */
export function PaidConsultationCard({ consultation }) {
  const { t } = useTranslation('earnings');
  const navigation = useNavigation();
  const { id, patientName, start, mode, status, grossPaisa, netPaisa } = consultation;
  return (
    <Card onPress={() => navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id })}>
      <ListItem
        isFlush
        leading={<Avatar name={patientName} />}
        title={patientName}
        subtitle={joinDetails(formatDateTime(start), t(`common:modes.${mode}`))}
      >
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="caption" color="secondary">
            {joinDetails(t(`statuses.${status}`), t('paid', { amount: formatPaisa(grossPaisa) }))}
          </Text>
          <Text variant="bodyStrong" color="success">
            {formatPaisa(netPaisa)}
          </Text>
        </Row>
      </ListItem>
    </Card>
  );
}
