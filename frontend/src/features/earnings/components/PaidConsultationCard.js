import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Row, Stack, Text } from '@/components';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { formatPaisa } from '../earningsFormat';

/** @param {{ consultation: import('@/services/apiTypes').PaidConsultation }} props */
export function PaidConsultationCard({ consultation }) {
  const { t } = useTranslation('earnings');
  const navigation = useNavigation();
  const { id, patientName, start, mode, status, grossPaisa, netPaisa } = consultation;
  return (
    <Card onPress={() => navigation.navigate(ROUTES.APPOINTMENT_DETAIL, { appointmentId: id })}>
      <Row>
        <Avatar name={patientName} />
        <Stack gap="none" fill>
          <Row gap="sm" justify="space-between">
            <Text variant="bodyStrong" fill>
              {patientName}
            </Text>
            <Text variant="bodyStrong" color="success">
              {formatPaisa(netPaisa)}
            </Text>
          </Row>
          <Text variant="small" color="secondary">
            {joinDetails(formatDateTime(start), t(`common:modes.${mode}`))}
          </Text>
          <Text variant="caption" color="secondary">
            {joinDetails(t(`statuses.${status}`), t('paid', { amount: formatPaisa(grossPaisa) }))}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
