import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Button, Card, Icon, Row, Stack, Text, Touchable } from '@/components';
import { useOpenDoctorAtHome } from '@/features/homeVisits/useOpenDoctorAtHome';
import { RatingLabel } from '@/features/ratings/components/RatingLabel';
import { formatSlotStart } from '@/features/schedules/formatSchedule';
import { formatDoctorName, formatMoney, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { spacing, useTheme } from '@/theme';

import { isHomeVisitOffer, listSlotModes } from '../appointmentModes';
import { formatCity, formatSpecialist, MODE_ICONS } from '../labels';

/**
 * `mode` is the visit mode that the patient searched for, and `appointmentDraft` holds the initial
 * values of a booking or a home request. Both are optional.
 */
export function DoctorCard({ doctor, mode, nextSlot, appointmentDraft }) {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const isHomeVisit = isHomeVisitOffer(doctor, mode);
  const isInPerson = isHomeVisit || mode === 'clinic';
  const experience =
    doctor.experienceYears > 0 && t('common:format.years', { count: doctor.experienceYears });

  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate(ROUTES.DOCTOR_PROFILE, {
            doctorId: doctor.id,
            mode,
            appointmentDraft,
          })
        }
      >
        <Row>
          {!isLargeText && <Avatar name={doctor.name} size={56} />}
          <Stack gap="none" fill>
            <Row gap="xs">
              <Text variant="bodyStrong">{formatDoctorName(doctor.name)}</Text>
              <Icon icon={BadgeCheck} size={18} color="primary" />
            </Row>
            <Text variant="small" color="secondary">
              {joinDetails(
                formatSpecialist(doctor.specialty),
                isInPerson ? formatCity(doctor.city) : experience,
              )}
            </Text>
            <RatingLabel doctor={doctor} />
          </Stack>
        </Row>
      </Touchable>
      <Row gap="sm" wrap>
        <Stack gap="none" style={styles.fee}>
          <Text variant="bodyStrong">
            {formatMoney(isHomeVisit ? doctor.homeVisitFee : doctor.fee)}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`card.modes.${isHomeVisit ? 'home' : listSlotModes(doctor).join('_')}`)}
          </Text>
        </Stack>
        {isHomeVisit ? (
          <HomeVisitButton doctor={doctor} appointmentDraft={appointmentDraft} />
        ) : (
          <NextSlotButton doctor={doctor} slot={nextSlot} appointmentDraft={appointmentDraft} />
        )}
      </Row>
    </Card>
  );
}

function HomeVisitButton({ doctor, appointmentDraft }) {
  const { t } = useTranslation('doctors');
  const openDoctorAtHome = useOpenDoctorAtHome();
  return (
    <Button
      variant="tonal"
      size="small"
      style={styles.action}
      icon={MODE_ICONS.home}
      label={t('card.requestVisit')}
      aria-label={t('card.requestVisitFrom', { doctor: formatDoctorName(doctor.name) })}
      onPress={() => openDoctorAtHome({ ...appointmentDraft, doctorId: doctor.id })}
    />
  );
}

function NextSlotButton({ doctor, slot, appointmentDraft }) {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  if (slot === null) return <Badge label={t('card.noSlots')} />;

  const label = slot ? formatSlotStart(slot.start) : t('card.seeTimes');
  return (
    <Button
      variant="tonal"
      size="small"
      style={styles.action}
      icon={CalendarCheck}
      label={label}
      aria-label={t('card.bookSlot', { time: label, doctor: formatDoctorName(doctor.name) })}
      onPress={() =>
        navigation.navigate(ROUTES.BOOKING, {
          ...appointmentDraft,
          doctorId: doctor.id,
          start: slot?.start,
          mode: slot?.mode,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  // The fee takes the spare width, so the action grows only when it wraps onto its own line.
  fee: { flexGrow: 100 },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
