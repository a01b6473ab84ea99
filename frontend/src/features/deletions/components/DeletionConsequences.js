import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Card, ListItem, Row, Text } from '@/components';

const ICON_PROPS_BY_GROUP = {
  removed: { icon: Trash2, tone: 'danger' },
  kept: { icon: Archive, tone: 'info' },
  settled: { icon: CalendarX, tone: 'warning' },
};

const ITEMS_BY_ROLE = {
  patient: {
    removed: ['credentials', 'ownRecords', 'messages'],
    kept: ['doctorRecords', 'paymentsAndAudit'],
    settled: ['appointments', 'orders', 'plan'],
  },
  doctor: {
    removed: ['credentials', 'professionalProfile', 'messages'],
    kept: ['prescriptions', 'authoredRecords', 'paymentsAndAudit'],
    settled: ['appointments'],
  },
  pharmacist: {
    removed: ['credentials', 'professionalProfile', 'messages'],
    kept: ['pastOrders', 'audit'],
    settled: ['orders'],
  },
  admin: { removed: ['credentials'], kept: ['audit'] },
};

export function DeletionConsequences({ role }) {
  const { t } = useTranslation('deletions');
  return Object.entries(ITEMS_BY_ROLE[role]).map(([group, items]) => (
    <Card key={group} gap="sm">
      <ListItem isFlush title={t(`groups.${group}`)} {...ICON_PROPS_BY_GROUP[group]} />
      {items.map((item) => (
        <Row key={item} align="baseline" gap="sm">
          <Text aria-hidden variant="small" color="secondary">
            •
          </Text>
          <Text variant="small" color="secondary" fill>
            {t(`items.${item}`)}
          </Text>
        </Row>
      ))}
    </Card>
  ));
}
