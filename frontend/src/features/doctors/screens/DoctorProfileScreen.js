import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  getVisibleData,
  ListItem,
  QueryView,
  Screen,
  SectionHeader,
  SkeletonList,
  Text,
} from '@/components';
import { RatingDistributionSection } from '@/features/ratings/components/RatingDistributionSection';
import { isolateText } from '@/i18n';
import { joinList } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { useDoctorQuery } from '../api/doctorQueries';
import { DoctorSummaryCard } from '../components/DoctorSummaryCard';
import { NextSlotsSection } from '../components/NextSlotsSection';
import { VisitModesSection } from '../components/VisitModesSection';
import { isHomeVisitOffer } from '../visitModes';

export function DoctorProfileScreen({ navigation, route }) {
  const { t } = useTranslation('doctors');
  const { doctorId } = route.params;
  const mode = route.params.mode ?? undefined;
  const query = useDoctorQuery(doctorId);
  const doctor = getVisibleData(query);
  const isHomeVisit = doctor && isHomeVisitOffer(doctor, mode);
  const primaryAction = isHomeVisit
    ? {
        label: t('profile.requestHomeVisit'),
        onPress: () => navigation.navigate(ROUTES.HOME_VISIT_REQUEST, { doctorId }),
      }
    : {
        label: t('profile.book'),
        onPress: () => navigation.navigate(ROUTES.BOOKING, { doctorId, mode }),
      };

  return (
    <Screen
      title={t('profile.title')}
      onRefresh={query.refetch}
      footer={doctor && <Button size="large" {...primaryAction} />}
    >
      <QueryView query={query} skeleton={<SkeletonList count={3} bodyHeight={88} />}>
        {() => (
          <>
            <DoctorSummaryCard doctor={doctor} />
            {!isHomeVisit && <NextSlotsSection doctorId={doctorId} mode={mode} />}
            <VisitModesSection doctor={doctor} />
            <SectionHeader title={t('profile.about')} />
            <Card>
              {doctor.biography !== '' && (
                <Text variant="small">{isolateText(doctor.biography)}</Text>
              )}
              <ListItem
                isFlush
                icon={Languages}
                tone="neutral"
                title={t('fields.languages')}
                subtitle={joinList(doctor.languages.map((language) => t(`languages.${language}`)))}
              />
            </Card>
            {doctor.ratingCount > 0 && <RatingDistributionSection doctor={doctor} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
