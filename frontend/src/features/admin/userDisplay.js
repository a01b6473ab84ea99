import { formatDoctorName } from '@/i18n/format';

export const TONE_BY_USER_STATUS = {
  active: 'success',
  pending: 'warning',
  rejected: 'neutral',
  suspended: 'danger',
};

export function formatUserName({ name, role }) {
  return role === 'doctor' ? formatDoctorName(name) : name;
}
