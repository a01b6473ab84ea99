import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, SectionHeader } from '@/components';
import { useOpenDoctorAtHome } from '@/features/homeVisits/useOpenDoctorAtHome';
import { formatMoney, joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';

import { formatAddress, MODE_ICONS, MODE_TONES } from '../labels';

export function VisitModesSection({ doctor }) {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const openDoctorAtHome = useOpenDoctorAtHome();

  function openMode(mode) {
    if (mode === 'home') openDoctorAtHome({ doctorId: doctor.id });
    else navigation.navigate(ROUTES.BOOKING, { doctorId: doctor.id, mode });
  }

  return (
    <>
      <SectionHeader title={t('profile.visits')} />
      <ListCard>
        {doctor.modes.map((mode) => (
          <ListItem
            key={mode}
            icon={MODE_ICONS[mode]}
            tone={MODE_TONES[mode]}
            title={joinDetails(
              t(`common:modes.${mode}`),
              formatMoney(mode === 'home' ? doctor.homeVisitFee : doctor.fee),
            )}
            subtitle={
              mode === 'clinic'
                ? formatAddress(doctor.clinicAddress, doctor.city)
                : t(`profile.modeHints.${mode}`)
            }
            onPress={() => openMode(mode)}
          />
        ))}
      </ListCard>
    </>
  );
}
