import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import Heart from 'lucide-react-native/icons/heart';
import Ruler from 'lucide-react-native/icons/ruler';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';

import { isolateText } from '@/i18n';
import { formatNumber } from '@/i18n/format';

import { splitInches } from './units';

export const VITAL_TYPES = {
  bp: { icon: Activity, tone: 'primary', units: ['mmHg'] },
  glucose: { icon: Droplet, tone: 'danger', units: ['mg/dL', 'mmol/L'] },
  hr: { icon: Heart, tone: 'accent', units: ['bpm'] },
  weight: { icon: Weight, tone: 'info', units: ['kg'] },
  temp: { icon: Thermometer, tone: 'warning', units: ['F', 'C'] },
  spo2: { icon: Wind, tone: 'info', units: ['%'] },
  height: { icon: Ruler, tone: 'success', units: ['in', 'cm'] },
};

const UNIT_SYMBOLS = { F: '°F', C: '°C' };

export function getPreferredUnit(type, { temperatureUnit, glucoseUnit, heightUnit }) {
  const unitByType = {
    temp: temperatureUnit,
    glucose: glucoseUnit,
    height: heightUnit === 'ft' ? 'in' : 'cm',
  };
  return unitByType[type] ?? VITAL_TYPES[type].units[0];
}

export function formatUnit(unit) {
  return UNIT_SYMBOLS[unit] ?? unit;
}

/** The part before the unit: `128/82`, `100.4` or `5 ft 4`. */
export function formatVitalValue({ type, value, diastolic, unit }) {
  if (type === 'bp') return `${formatNumber(value)}/${formatNumber(diastolic)}`;
  if (unit !== 'in') return formatNumber(value, 3);
  const { feet, inches } = splitInches(value);
  return `${feet} ft ${formatNumber(inches)}`;
}

/** `128/82 mmHg`, `100.4 °F` or `5 ft 4 in`, in the unit that was entered. */
export function formatVital(vital) {
  const separator = vital.unit === '%' ? '' : ' ';
  return isolateText(`${formatVitalValue(vital)}${separator}${formatUnit(vital.unit)}`);
}

export function getVitalNameKey({ type, isFasting }) {
  return type === 'glucose' && isFasting ? 'vitals:fastingGlucose' : `vitals:types.${type}`;
}
