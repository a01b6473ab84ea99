import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, SectionHeader } from '@/components';
import { formatMoney, joinDetails } from '@/i18n/format';

import { formatAddress, MODE_ICONS, MODE_TONES } from '../labels';

export function AppointmentModesSection({ doctor, onBook, onRequestHomeVisit }) {
  const { t } = useTranslation('doctors');

  function openMode(mode) {
    if (mode === 'home') onRequestHomeVisit();
    else onBook({ mode });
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
