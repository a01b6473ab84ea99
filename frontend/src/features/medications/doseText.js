/** What the typed name and dose say, so that the form can refuse a schedule that says otherwise. */
import { normalizeDigits, parseTypedNumber } from '@/utils/typedInput';

import { parseDoseAmount } from './doseSchedule';

const ML_PER_TEASPOON = 5;
// A larger number is a strength or a pack size, as in `400 IU` or `120 ml`.
const MAX_COUNTED_AMOUNT = 100;

const UNIT_WORDS = [
  { doseUnit: 'tablet', pattern: /^(tabs?|tablets?|گولی|گولیاں)$/ },
  { doseUnit: 'capsule', pattern: /^(caps?|capsules?|کیپسول)$/ },
  { doseUnit: 'ml', pattern: /^(mls?|cc)$/ },
  { doseUnit: 'ml', pattern: /^(tsp|tsf|teaspoons?)$/, factor: ML_PER_TEASPOON },
  { doseUnit: 'drop', pattern: /^(drops?|قطرہ|قطرے)$/ },
  { doseUnit: 'puff', pattern: /^(puffs?|پف)$/ },
  { doseUnit: 'unit', pattern: /^(u|iu|units?|sachets?|یونٹ)$/ },
];
const COUNTED_DOSE = /^([\d./½¼¾]+)\s*([^\d\s.]+)\.?$/;
const TRAILING_STRENGTH = /(?:^|[\sa-z])([\d.,]+)\s*mg$/;
const NON_TABLET_FORM =
  /\b(syp|syrup|susp|suspension|drops?|inj|injection|insulin|inhaler|spray|cream|ointment|gel|sachets?)\b|[\d/]\s*ml\b/;

function normalizeText(text) {
  return normalizeDigits(text ?? '').toLowerCase();
}

/** The `amount` and `doseUnit` of `2 tabs` or `1 tsp`. A strength, such as `500 mg`, is null. */
export function parseCountedDose(dose) {
  const [, number, word = ''] = normalizeText(dose).match(COUNTED_DOSE) ?? [];
  const { doseUnit, factor = 1 } = UNIT_WORDS.find(({ pattern }) => pattern.test(word)) ?? {};
  const amount = parseDoseAmount(number) * factor;
  return doseUnit && amount > 0 && amount <= MAX_COUNTED_AMOUNT ? { amount, doseUnit } : null;
}

/** True for `Klaricid 500 mg` with the dose `250 mg`. */
export function hasStrengthConflict({ drug, dose }) {
  const [nameStrength, doseStrength] = [drug, dose].map((text) =>
    parseTypedNumber(normalizeText(text).match(TRAILING_STRENGTH)?.[1] ?? ''),
  );
  return nameStrength > 0 && doseStrength > 0 && nameStrength !== doseStrength;
}

/** True for a syrup that still has the default unit, and for `2 puffs` taken as capsules. */
export function hasUnitConflict({ drug, dose, doseUnit }) {
  const countedDose = parseCountedDose(dose);
  if (countedDose) return countedDose.doseUnit !== doseUnit;
  return doseUnit === 'tablet' && NON_TABLET_FORM.test(normalizeText(`${drug} ${dose}`));
}
