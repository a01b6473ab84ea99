import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, IconButton, QueryList, Screen, SearchInput, SkeletonList } from '@/components';
import { useNextOpenSlots } from '@/features/schedules/api/scheduleQueries';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useDoctorSearchQuery } from '../api/doctorQueries';
import { DoctorCard } from '../components/DoctorCard';
import { DoctorFilterSheet, NO_FILTERS } from '../components/DoctorFilterSheet';
import { SearchResultBar } from '../components/SearchResultBar';
import { listSpecialtyOptions } from '../labels';

function DoctorSearch({ initialSpecialty, initialMode, appointmentDraft }) {
  const { t } = useTranslation('doctors');
  const initialFilters = { ...NO_FILTERS, mode: initialMode };
  const filterSheet = useDisclosure();
  const [text, setText] = useState('');
  const [specialty, setSpecialty] = useState(initialSpecialty);
  const [filters, setFilters] = useState(initialFilters);
  const [sort, setSort] = useState('rating');

  const query = useDebouncedValue(text.trim()) || null;
  const search = useDoctorSearchQuery({ ...filters, query, specialty, sort });
  const isHomeSearch = filters.mode === 'home';
  const doctorIds = search.data?.items.map((doctor) => doctor.id) ?? [];
  const nextSlots = useNextOpenSlots(isHomeSearch ? [] : doctorIds, filters.mode);

  // The specialty that the screen opened with comes first, so that its chip is in view.
  const specialtyOptions = [
    { value: null, label: t('common:all') },
    ...listSpecialtyOptions().filter(({ value }) => value === initialSpecialty),
    ...listSpecialtyOptions().filter(({ value }) => value !== initialSpecialty),
  ];

  function resetSearch() {
    setText('');
    setSpecialty(null);
    setFilters(initialFilters);
  }

  return (
    <Screen
      title={t(isHomeSearch ? 'search.homeTitle' : 'search.title')}
      isScrollable={false}
      action={
        <IconButton
          icon={SlidersHorizontal}
          label={t('filters.title')}
          count={Object.values(filters).filter(Boolean).length}
          onPress={filterSheet.open}
        />
      }
    >
      <QueryList
        query={search}
        header={
          <>
            <SearchInput
              placeholder={t('search.placeholder')}
              value={text}
              onChangeText={setText}
            />
            <ChipGroup
              isScrollable
              label={t('fields.specialty')}
              options={specialtyOptions}
              value={specialty}
              onChange={setSpecialty}
            />
            <SearchResultBar
              search={search}
              city={filters.city}
              sort={sort}
              onSortChange={setSort}
            />
          </>
        }
        skeleton={<SkeletonList bodyHeight={56} />}
        extraData={nextSlots}
        renderItem={(doctor) => (
          <DoctorCard
            doctor={doctor}
            mode={filters.mode}
            nextSlot={nextSlots[doctor.id]}
            appointmentDraft={appointmentDraft}
          />
        )}
        emptyState={{
          icon: SearchX,
          title: t('search.emptyTitle'),
          message: t('search.emptyMessage'),
          action: { label: t('search.reset'), onPress: resetSearch },
        }}
      />
      <DoctorFilterSheet
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
        filters={filters}
        onChange={setFilters}
      />
    </Screen>
  );
}

/** Returning to it with another `specialty` starts a new search. */
export function DoctorSearchScreen({ route }) {
  const { specialty = null, mode = null, appointmentDraft } = route.params ?? {};
  return (
    <DoctorSearch
      key={specialty}
      initialSpecialty={specialty}
      initialMode={mode}
      appointmentDraft={appointmentDraft}
    />
  );
}
