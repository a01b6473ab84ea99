import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListItem } from '@/components';
import { formatDate, formatDoctorName, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { toPakistanDate } from '@/utils/dates';

import { LabOrderBadges } from './LabOrderBadges';

/** @param {{ labOrder: import('@/services/apiTypes').LabOrder }} props */
export function LabOrderCard({ labOrder }) {
  useTranslation();
  const navigation = useNavigation();
  const { id, testName, doctorName, orderedAt } = labOrder;
  return (
    <Card onPress={() => navigation.navigate(ROUTES.LAB_ORDER_DETAIL, { labOrderId: id })}>
      <ListItem
        icon={FlaskConical}
        tone="warning"
        title={testName}
        subtitle={joinDetails(
          formatDate(toPakistanDate(orderedAt)),
          doctorName && formatDoctorName(doctorName),
        )}
        trailing={<Icon icon={ChevronRight} color="secondary" isDirectional />}
        isFlush
      />
      <LabOrderBadges labOrder={labOrder} />
    </Card>
  );
}
