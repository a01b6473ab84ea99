import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { Badge, Card, ListItem, Row } from '@/components';
import { formatAddress } from '@/features/doctors/labels';

export function PharmacyCard({ pharmacy, trailing, onPress }) {
  const { t } = useTranslation('orders');
  const { pharmacyName, address, city, offersDelivery, openingHours } = pharmacy;
  return (
    <Card onPress={onPress}>
      <ListItem
        icon={Store}
        title={pharmacyName}
        subtitle={formatAddress(address, city)}
        trailing={trailing}
        isFlush
      />
      <Row gap="sm" wrap>
        <Badge tone="primary" icon={BadgeCheck} label={t('pharmacies.verified')} />
        {offersDelivery ? (
          <Badge tone="accent" icon={Bike} label={t('pharmacies.delivers')} />
        ) : (
          <Badge label={t('pharmacies.pickupOnly')} />
        )}
        {Boolean(openingHours) && <Badge icon={Clock} label={openingHours} />}
      </Row>
    </Card>
  );
}
