import Paperclip from 'lucide-react-native/icons/paperclip';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '@/components';

import { countOutOfRangeValues, LAB_STATUSES } from '../labStatuses';

export function LabOrderBadges({ labOrder }) {
  const { t } = useTranslation('labs');
  const { status, fileIds } = labOrder;
  const outOfRangeCount = countOutOfRangeValues(labOrder);
  return (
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
  );
}
