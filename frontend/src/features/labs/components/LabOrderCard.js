import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Paperclip from 'lucide-react-native/icons/paperclip';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Icon, ListItem, Row } from '@/components';
import { formatDate, formatDoctorName, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { toPakistanDate } from '@/utils/dates';

import { countOutOfRangeValues, LAB_STATUSES } from '../labStatuses';

/** @param {{ labOrder: import('@/services/apiTypes').LabOrder }} props */
export function LabOrderCard({ labOrder }) {
  const { t } = useTranslation('labs');
  const navigation = useNavigation();
  const { id, testName, doctorName, status, orderedAt, fileIds } = labOrder;
  const outOfRangeCount = countOutOfRangeValues(labOrder);
  return (
    <Card onPress={() => navigation.navigate(ROUTES.LAB_ORDER_DETAIL, { labOrderId: id })}>
      <ListItem
        icon={FlaskConical}
        tone="warning"
        title={testName}
        subtitle={joinDetails(
          doctorName && formatDoctorName(doctorName),
          formatDate(toPakistanDate(orderedAt)),
        )}
        trailing={<Icon icon={ChevronRight} color="secondary" isDirectional />}
        isFlush
      />
      <Row gap="sm" wrap>
        <Badge label={t(`statuses.${status}`)} {...LAB_STATUSES[status]} />
        {outOfRangeCount > 0 && (
          <Badge
            tone="danger"
            icon={TriangleAlert}
            label={t('outOfRange', { count: outOfRangeCount })}
          />
        )}
        {fileIds.length > 0 && (
          <Badge icon={Paperclip} label={t('fileCount', { count: fileIds.length })} />
        )}
      </Row>
    </Card>
  );
}
