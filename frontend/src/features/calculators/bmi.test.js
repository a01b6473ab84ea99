import { assessBmi, calculateNormalWeightRange } from './bmi';
import { bmiSchema, parseMeasurements } from './bmiForm';

const toMetricValues = (heightCm, weightKg) => ({ isAdult: true, unit: 'cm', heightCm, weightKg });
const toImperialValues = (feet, inches, weightKg) => ({
  isAdult: true,
  unit: 'in',
  feet,
  inches,
  weightKg,
});

test.each([
  [toImperialValues('5', '4', '60'), 22.7, 'normal'],
  [toMetricValues('200', '99.8'), 25, 'over'],
  [toMetricValues('160', '64'), 25, 'over'],
  [toMetricValues('۱۸۰', ' 81 '), 25, 'over'],
  [toMetricValues('200', '99.7'), 24.9, 'normal'],
  [toMetricValues('200', '73.7'), 18.4, 'under'],
  [toMetricValues('200', '73.8'), 18.5, 'normal'],
  [toMetricValues('200', '119.8'), 30, 'obese'],
])('%j is %d, %s', (typedValues, bmi, name) => {
  expect(assessBmi(parseMeasurements(typedValues))).toMatchObject({
    bmi,
    category: { name },
  });
});

test('gives no category under 18', () => {
  expect(assessBmi({ heightCm: 100, weightKg: 15, isAdult: false })).toEqual({
    bmi: 15,
    category: null,
  });
});

test.each([
  [toMetricValues('50', '2'), true],
  [toMetricValues('250', '300'), true],
  [toMetricValues('49.9', '60'), false],
  [toMetricValues('1.8', '60'), false],
  [toMetricValues('170', '301'), false],
  [toImperialValues('8', '2', '60'), true],
  [toImperialValues('8', '3', '60'), false],
  [toImperialValues('1', '7', '60'), false],
])('the validity of %j is %s', (values, expected) => {
  expect(bmiSchema.isValidSync(values)).toBe(expected);
});

test('the normal weight at 200 cm is 74 to 99.6 kg', () => {
  expect(calculateNormalWeightRange(200)).toEqual({ min: 74, max: 99.6 });
});
