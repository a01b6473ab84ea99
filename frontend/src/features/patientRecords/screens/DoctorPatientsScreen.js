import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryList, Screen, SearchInput } from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { ROUTES } from '@/navigation/routes';

import { useDoctorPatientsQuery } from '../api/patientRecordQueries';
import { DoctorPatientCard } from '../components/DoctorPatientCard';

export function DoctorPatientsScreen({ navigation }) {
  const { t } = useTranslation('patientRecords');
  const [searchText, setSearchText] = useState('');
  const name = useDebouncedValue(searchText.trim());
  const query = useDoctorPatientsQuery(name);
  const addAction = {
    label: t('list.add'),
    onPress: () => navigation.navigate(ROUTES.PATIENT_WIZARD),
  };
  const emptyState = name
    ? { icon: SearchX, title: t('list.noMatchTitle'), message: t('list.noMatchMessage') }
    : { icon: Users, title: t('list.emptyTitle'), message: t('list.emptyMessage') };

  return (
    <Screen
      title={t('list.title')}
      action={<IconButton icon={Plus} variant="primary" {...addAction} />}
      isScrollable={false}
    >
      <QueryList
        query={query}
        header={
          <SearchInput
            placeholder={t('list.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        emptyState={{ ...emptyState, action: addAction }}
        renderItem={(patient) => <DoctorPatientCard patient={patient} />}
      />
    </Screen>
  );
}
