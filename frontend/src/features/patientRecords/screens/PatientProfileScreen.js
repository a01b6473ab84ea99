import FilePlus from 'lucide-react-native/icons/file-plus';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import {
  Badge,
  Button,
  ChipGroup,
  getVisibleData,
  IconButton,
  Notice,
  QueryList,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  SkeletonList,
} from '@/components';
import { AllergyBadges } from '@/features/allergies/components/AllergyBadges';
import { formatProfileDetails } from '@/features/patients/formatPatient';
import { ROUTES } from '@/navigation/routes';
import { createStyles, spacing } from '@/theme';

import { usePatientOverviewQuery, useTimelineQuery } from '../api/patientRecordQueries';
import { DayGroupedItem } from '../components/DayGroupedItem';
import { PatientActions } from '../components/PatientActions';
import { TimelineCard } from '../components/TimelineCard';

const TIMELINE_CATEGORIES = ['appointments', 'vitals', 'medications', 'labs'];
const MAX_ALLERGY_BAR_HEIGHT = 124;

/** Stays under the header while the timeline scrolls. */
function AllergyBar({ allergies }) {
  const { t } = useTranslation('patientRecords');
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.allergyBar}
      contentContainerStyle={styles.allergyBarContent}
    >
      {allergies ? (
        <AllergyBadges summary={allergies} />
      ) : (
        <Row>
          <Badge icon={Lock} label={t('profile.allergiesHidden')} />
        </Row>
      )}
    </ScrollView>
  );
}

export function PatientProfileScreen({ navigation, route }) {
  const { t } = useTranslation('patientRecords');
  const { patientId } = route.params;
  const [category, setCategory] = useState(null);
  const overviewQuery = usePatientOverviewQuery(patientId);
  const timelineQuery = useTimelineQuery(patientId, category);
  const patient = getVisibleData(overviewQuery);
  if (!patient) {
    return (
      <Screen title={t('profile.title')}>
        <QueryView query={overviewQuery} skeleton={<SkeletonList bodyHeight={48} />} />
      </Screen>
    );
  }

  const appointmentId = route.params.appointmentId ?? patient.appointmentId ?? undefined;
  const categoryOptions = [
    { value: null, label: t('common:all') },
    ...TIMELINE_CATEGORIES.map((value) => ({ value, label: t(`timeline.categories.${value}`) })),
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
        onChange={setCategory}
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
          isCompact: true,
        }}
        renderItem={(entry, index) => (
          <DayGroupedItem at={entry.at} previousAt={timelineQuery.data.items[index - 1]?.at}>
            <TimelineCard entry={entry} patient={patient} />
          </DayGroupedItem>
        )}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  allergyBar: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: MAX_ALLERGY_BAR_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  allergyBarContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
