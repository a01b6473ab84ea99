import { i18n } from '@/i18n';
import { formatAge, joinDetails } from '@/i18n/format';

/** `41 years · Female`. */
export function formatAgeAndSex(patient) {
  return joinDetails(formatAge(patient), i18n.t(`sexes.${patient.sex}`));
}

/** `You · 41 years · Female · B+`. */
export function formatProfileDetails({ isAccountHolder, dob, sex, bloodGroup }) {
  return joinDetails(
    isAccountHolder && i18n.t('patients:you'),
    formatAge({ dob }),
    i18n.t(`sexes.${sex}`),
    bloodGroup,
  );
}
