import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, ListItem, QueryList, Row, SearchInput, SkeletonList } from '@/components';
import { formatAddress } from '@/features/doctors/labels';
import { usePharmaciesQuery } from '@/features/pharmacies/api/pharmacyQueries';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { isolateText } from '@/i18n';

export function PharmacyCard({ pharmacy, trailing, onPress }) {
  const { t } = useTranslation('orders');
  const { pharmacyName, address, city, offersDelivery, openingHours } = pharmacy;
  return (
    <Card onPress={onPress}>
      <ListItem
        icon={Store}
        title={isolateText(pharmacyName)}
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
        {Boolean(openingHours) && <Badge icon={Clock} label={isolateText(openingHours)} />}
      </Row>
    </Card>
  );
}

/** The verified pharmacies. It fills a `<Screen isScrollable={false}>`. */
export function PharmacyPicker({ onSelect }) {
  const { t } = useTranslation('orders');
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim()) || undefined;
  return (
    <QueryList
      query={usePharmaciesQuery({ query: searchQuery })}
      header={
        <SearchInput
          placeholder={t('pharmacies.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      skeleton={<SkeletonList bodyHeight={24} />}
      emptyState={{
        icon: Store,
        title: t('pharmacies.emptyTitle'),
        message: t(searchQuery ? 'pharmacies.noMatch' : 'pharmacies.none'),
      }}
      renderItem={(pharmacy) => (
        <PharmacyCard pharmacy={pharmacy} onPress={() => onSelect(pharmacy)} />
      )}
    />
  );
}
