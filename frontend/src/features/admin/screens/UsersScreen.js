import UserPlus from 'lucide-react-native/icons/user-plus';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, IconButton, QueryList, Screen, SearchInput } from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { ROUTES } from '@/navigation/routes';

import { useUserSearchQuery } from '../api/userQueries';
import { UserRow } from '../components/UserRow';

const FILTERS = {
  all: {},
  patients: { role: 'patient' },
  doctors: { role: 'doctor' },
  pharmacists: { role: 'pharmacist' },
  admins: { role: 'admin' },
  suspended: { status: 'suspended' },
};

export function UsersScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState('all');
  const query = useUserSearchQuery({
    query: useDebouncedValue(searchText),
    ...FILTERS[filterName],
  });

  function clearSearch() {
    setSearchText('');
    setFilterName('all');
  }

  const header = (
    <>
      <SearchInput
        placeholder={t('users.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="none"
      />
      <ChipGroup
        label={t('users.filter')}
        options={Object.keys(FILTERS).map((value) => ({
          value,
          label: t(`users.filters.${value}`),
        }))}
        value={filterName}
        onChange={setFilterName}
        isScrollable
      />
    </>
  );
  return (
    <Screen
      title={t('users.title')}
      action={
        <IconButton
          variant="tonal"
          icon={UserPlus}
          label={t('createAdmin.title')}
          onPress={() => navigation.navigate(ROUTES.ADMIN_CREATE)}
        />
      }
      isScrollable={false}
    >
      <QueryList
        query={query}
        header={header}
        renderItem={(user) => (
          <Card onPress={() => navigation.navigate(ROUTES.ADMIN_USER_DETAIL, { userId: user.id })}>
            <UserRow user={user} isFlush />
          </Card>
        )}
        emptyState={{
          icon: UserSearch,
          title: t('users.empty'),
          message: t('users.emptyMessage'),
          action: { label: t('users.showAll'), onPress: clearSearch },
        }}
      />
    </Screen>
  );
}
