import { addDrugNames, describeIngredients } from './drugNames';

test('splits a typed list at English and Urdu commas', () => {
  expect(addDrugNames([], ' warfarin,  Loprin  75، ڈسپرین,')).toEqual([
    'warfarin',
    'Loprin 75',
    'ڈسپرین',
  ]);
});

test('keeps a comma inside a strength', () => {
  expect(addDrugNames([], 'Metformin 1,000 mg')).toEqual(['Metformin 1,000 mg']);
});

test('ignores a name that is already listed in another letter case', () => {
  expect(addDrugNames(['Aspirin'], 'ASPIRIN')).toEqual(['Aspirin']);
});

test('describes the ingredients of a brand', () => {
  expect(describeIngredients('Lowplat Plus', ['clopidogrel', 'aspirin'])).toBe(
    'clopidogrel + aspirin',
  );
});

test('does not repeat an ingredient that the name spells', () => {
  expect(describeIngredients('Warfarin 5 mg', ['warfarin'])).toBe('');
});
