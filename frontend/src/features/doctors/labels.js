import Hospital from 'lucide-react-native/icons/hospital';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Video from 'lucide-react-native/icons/video';

import { i18n } from '@/i18n';

export const SPECIALTIES = [
  'general_practice',
  'cardiology',
  'paediatrics',
  'gynaecology',
  'dermatology',
  'endocrinology',
  'psychiatry',
  'orthopaedics',
  'ent',
  'gastroenterology',
  'neurology',
  'pulmonology',
  'ophthalmology',
  'urology',
  'nephrology',
  'dentistry',
];

export const MODE_ICONS = { virtual: Video, clinic: Hospital, home: HousePlus };
export const MODE_TONES = { virtual: 'primary', clinic: 'info', home: 'accent' };

export const CITIES = [
  'karachi',
  'lahore',
  'islamabad',
  'rawalpindi',
  'faisalabad',
  'multan',
  'peshawar',
  'quetta',
  'hyderabad',
  'gujranwala',
  'sialkot',
  'other',
];

/** `Cardiology`. */
export function formatSpecialty(specialty) {
  return i18n.t(`doctors:specialties.${specialty}`);
}

/** `Cardiologist`. */
export function formatSpecialist(specialty) {
  return i18n.t(`doctors:specialists.${specialty}`);
}

export function formatCity(city) {
  return i18n.t(`doctors:cities.${city}`);
}

/** An address with its city, unless the city is one that the list does not name. */
export function formatAddress(address, city) {
  return city && city !== 'other'
    ? i18n.t('doctors:addressWithCity', { address, city: formatCity(city) })
    : address;
}

export function listSpecialtyOptions() {
  return SPECIALTIES.map((value) => ({ value, label: formatSpecialty(value) }));
}

export function listCityOptions() {
  return CITIES.map((value) => ({ value, label: formatCity(value) }));
}

export function listModeOptions(modes = Object.keys(MODE_ICONS)) {
  return modes.map((value) => ({
    value,
    label: i18n.t(`modes.${value}`),
    icon: MODE_ICONS[value],
  }));
}
