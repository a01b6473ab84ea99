import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChipGroup,
  IconButton,
  Notice,
  QueryList,
  QueryScreen,
  Screen,
  SectionHeader,
  SkeletonList,
} from '@/components';
import { formatProfileDetails } from '@/features/patients/formatPatient';
import { ROUTES } from '@/navigation/routes';

import { usePatientOverviewQuery, useTimelineQuery } from '../api/patientRecordQueries';
import { AllergyBar } from '../components/AllergyBar';
import { DayGroupedItem } from '../components/DayGroupedItem';
import { PatientActions } from '../components/PatientActions';
import { TimelineCard } from '../components/TimelineCard';

const TIMELINE_CATEGORIES = ['appointments', 'vitals', 'medications', 'labs'];

function PatientProfile({ patient, appointmentId, timelineQuery, category, onCategoryChange }) {
  const { t } = useTranslation('patientRecords');
  const navigation = useNavigation();
  const patientId = patient.id;
  // Without full access the vitals are hidden, and an empty list would read as "none recorded".
  const categories = TIMELINE_CATEGORIES.filter(
    (value) => patient.hasFullAccess || value !== 'vitals',
  );
  const categoryOptions = [
    { value: null, label: t('common:all') },
    ...categories.map((value) => ({ value, label: t(`timeline.categories.${value}`) })),
  ];
  const listHeader = (
    <>
      {!patient.hasFullAccess && (
        <Notice title={t('profile.limitedTitle')} message={t('profile.limitedMessage')} />
      )}
      <PatientActions patient={patient} appointmentId={appointmentId} />
      <SectionHeader title={t('timeline.title')} />
      <ChipGroup
        label={t('timeline.filter')}
        options={categoryOptions}
        value={category}
        onChange={onCategoryChange}
        isScrollable
      />
    </>
  );

  return (
    <Screen
      title={patient.name}
      subtitle={formatProfileDetails(patient)}
      isScrollable={false}
      action={
        patient.isManagedByDoctor && (
          <IconButton
            icon={Pencil}
            label={t('profile.edit')}
            onPress={() => navigation.navigate(ROUTES.PATIENT_EDITOR, { patientId })}
          />
        )
      }
      footer={
        patient.hasFullAccess && (
          <Button
            size="large"
            icon={FilePlus}
            label={t('profile.prescribe')}
            onPress={() =>
              navigation.navigate(ROUTES.PRESCRIPTION_EDITOR, { patientId, appointmentId })
            }
          />
        )
      }
    >
      <AllergyBar allergies={patient.allergies} />
      <QueryList
        query={timelineQuery}
        header={listHeader}
        getItemType={(entry) => entry.type}
        emptyState={{
          icon: ScrollText,
          title: t('timeline.emptyTitle'),
          message: t('timeline.emptyMessage'),
        }}
        isCompact
        renderItem={(entry, index) => (
          <DayGroupedItem at={entry.at} previousAt={timelineQuery.data.items[index - 1]?.at}>
            <TimelineCard entry={entry} patient={patient} />
          </DayGroupedItem>
        )}
      />
    </Screen>
  );
}

export function PatientProfileScreen({ route }) {
  const { t } = useTranslation('patientRecords');
  const { patientId, appointmentId } = route.params;
  const [category, setCategory] = useState(null);
  const overviewQuery = usePatientOverviewQuery(patientId);
  // Requested here, so that it loads in parallel with the overview.
  const timelineQuery = useTimelineQuery(patientId, category);
  return (
    <QueryScreen
      query={overviewQuery}
      title={t('profile.title')}
      skeleton={<SkeletonList bodyHeight={48} />}
    >
      {(patient) => (
        <PatientProfile
          patient={patient}
          appointmentId={appointmentId ?? patient.appointmentId ?? undefined}
          timelineQuery={timelineQuery}
          category={category}
          onCategoryChange={setCategory}
        />
      )}
    </QueryScreen>
  );
}
