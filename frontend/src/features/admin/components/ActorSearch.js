import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, SearchInput, SkeletonList, Stack } from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { UserRow } from './UserRow';
import { useUserSearchQuery } from '../api/userQueries';

const MAX_ACTOR_SUGGESTIONS = 5;

export function ActorSearch({ onSelect }) {
  const { t } = useTranslation('admin');
  const [searchText, setSearchText] = useState('');
  const query = useUserSearchQuery({ query: useDebouncedValue(searchText) });
  return (
    <>
      <SearchInput
        placeholder={t('users.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="none"
      />
      <QueryView query={query} skeleton={<SkeletonList count={3} />} isCompact>
        {({ items }) => (
          <Stack gap="none">
            {items.length === 0 && (
              <EmptyState
                icon={UserSearch}
                title={t('users.empty')}
                message={t('users.emptyMessage')}
                isCompact
              />
            )}
            {items.slice(0, MAX_ACTOR_SUGGESTIONS).map((user) => (
              <UserRow key={user.id} user={user} onPress={() => onSelect(user)} />
            ))}
          </Stack>
        )}
      </QueryView>
    </>
  );
}
