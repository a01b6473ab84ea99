import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList, SearchInput, SkeletonList } from '@/components';
import { usePharmaciesQuery } from '@/features/pharmacies/api/pharmacyQueries';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { PharmacyCard } from './PharmacyCard';

/** The verified pharmacies. It fills a `<Screen isScrollable={false}>`. */
export function PharmacyPicker({ onSelect }) {
  const { t } = useTranslation('orders');
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim()) || undefined;
  return (
    <QueryList
      query={usePharmaciesQuery(searchQuery)}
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
