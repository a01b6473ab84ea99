import { Linking } from 'react-native';

import { openWebLink } from './links';

beforeEach(() => Linking.openURL.mockClear());

test('opens an https link whose scheme is typed in capitals', async () => {
  await openWebLink('Https://example.com/Page');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/Page');
});

test.each([
  'javascript:alert(1)',
  'tel:1122',
  'intent://scan',
  'file:///notes.txt',
  '//example.com',
])('does not open %s', async (url) => {
  await openWebLink(url);

  expect(Linking.openURL).not.toHaveBeenCalled();
});
