import { i18n } from '@/i18n';

import { translateSuggestion } from './suggestions';

beforeAll(() => i18n.changeLanguage('ur'));

test.each([
  ['Dust', 'گرد'],
  ['Latex', 'Latex'],
])('the stored text %s reads %s in Urdu', (storedText, expected) => {
  expect(translateSuggestion(storedText, ['allergies:substances.dust'])).toBe(expected);
});
