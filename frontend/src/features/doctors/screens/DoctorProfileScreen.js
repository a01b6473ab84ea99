import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ListItem,
  QueryScreen,
  Screen,
  SectionHeader,
  SkeletonList,
  Text,
} from '@/components';
import { useOpenDoctorAtHome } from '@/features/homeVisits/useOpenDoctorAtHome';
import { RatingDistributionSection } from '@/features/ratings/components/RatingDistributionSection';
import { joinList } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { invalidateRecordTypes } from '@/services/queryClient';

import { useDoctorQuery } from '../api/doctorQueries';
import { isHomeVisitOffer } from '../appointmentModes';
import { AppointmentModesSection } from '../components/AppointmentModesSection';
import { DoctorSummaryCard } from '../components/DoctorSummaryCard';
import { NextSlotsSection } from '../components/NextSlotsSection';

export function DoctorProfileScreen({ navigation, route }) {
  const { t } = useTranslation('doctors');
  const { doctorId, mode, appointmentDraft } = route.params;
  return (
    <QueryScreen
      query={useDoctorQuery(doctorId)}
      title={t('profile.title')}
      skeleton={<SkeletonList count={3} bodyHeight={88} />}
    >
      {(doctor) => (
        <DoctorProfile
          doctor={doctor}
          mode={mode}
          appointmentDraft={appointmentDraft}
          navigation={navigation}
        />
      )}
    </QueryScreen>
  );
}

function DoctorProfile({ doctor, mode, appointmentDraft, navigation }) {
  const { t } = useTranslation('doctors');
  const openDoctorAtHome = useOpenDoctorAtHome();
  const doctorId = doctor.id;
  const isHomeVisit = isHomeVisitOffer(doctor, mode);
  const requestHomeVisit = () => openDoctorAtHome({ ...appointmentDraft, doctorId });
  const openBooking = (selection) =>
    navigation.navigate(ROUTES.BOOKING, { ...appointmentDraft, doctorId, ...selection });
  const primaryAction = isHomeVisit
    ? { label: t('profile.requestHomeVisit'), onPress: requestHomeVisit }
    : { label: t('appointments:booking.title'), onPress: () => openBooking({ mode }) };

  return (
    <Screen
      title={t('profile.title')}
      onRefresh={() => invalidateRecordTypes(['doctor', 'schedule'])}
      footer={<Button size="large" {...primaryAction} />}
    >
      <DoctorSummaryCard doctor={doctor} />
      {!isHomeVisit && <NextSlotsSection doctorId={doctorId} mode={mode} onBook={openBooking} />}
      <AppointmentModesSection
        doctor={doctor}
        onBook={openBooking}
        onRequestHomeVisit={requestHomeVisit}
      />
      <SectionHeader title={t('profile.about')} />
      <Card>
        {doctor.biography !== '' && <Text variant="small">{doctor.biography}</Text>}
        <ListItem
          isFlush
          icon={Languages}
          tone="neutral"
          title={t('fields.languages')}
          subtitle={joinList(doctor.languages.map((language) => t(`languages.${language}`)))}
        />
      </Card>
      {doctor.ratingCount > 0 && <RatingDistributionSection doctor={doctor} />}
    </Screen>
  );
}
