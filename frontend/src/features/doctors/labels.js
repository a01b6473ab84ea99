import Baby from 'lucide-react-native/icons/baby';
import Bean from 'lucide-react-native/icons/bean';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hospital from 'lucide-react-native/icons/hospital';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Soup from 'lucide-react-native/icons/soup';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Venus from 'lucide-react-native/icons/venus';
import Video from 'lucide-react-native/icons/video';
import Wind from 'lucide-react-native/icons/wind';

import { i18n } from '@/i18n';

export const SPECIALTY_ICONS = {
  general_practice: Stethoscope,
  cardiology: HeartPulse,
  paediatrics: Baby,
  gynaecology: Venus,
  dermatology: Hand,
  endocrinology: Droplet,
  psychiatry: HandHeart,
  orthopaedics: Bone,
  ent: Ear,
  gastroenterology: Soup,
  neurology: Brain,
  pulmonology: Wind,
  ophthalmology: Eye,
  urology: Droplets,
  nephrology: Bean,
  dentistry: Sparkles,
};

export const SPECIALTIES = Object.keys(SPECIALTY_ICONS);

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
