import { screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { renderWithTheme } from '@test/renderWithTheme';

import { Text } from './Text';

async function renderText(language, text, props) {
  await i18n.changeLanguage(language);
  renderWithTheme(<Text {...props}>{text}</Text>, { isRtl: language === 'ur' });
}

test('truncates English on an Urdu screen as a left-to-right paragraph', async () => {
  await renderText('ur', 'Syeda Umm-e-Kulsoom Fatima Gardezi', { numberOfLines: 1 });

  expect(screen.root).toHaveStyle({
    direction: 'ltr',
    writingDirection: 'ltr',
    textAlign: 'right',
  });
});

test('truncates Urdu on an Urdu screen as a right-to-left paragraph', async () => {
  await renderText('ur', 'ثنا طارق', { numberOfLines: 1 });

  expect(screen.root).toHaveStyle({ writingDirection: 'rtl' });
});

test('isolates each line of an English note on an Urdu screen', async () => {
  await renderText('ur', 'Rest.\nDrink water.');

  expect(screen.root).toHaveTextContent('\u2066Rest.\u2069 \u2066Drink water.\u2069');
});

test('isolates an Urdu sentence that names a drug on an English screen', async () => {
  await renderText('en', 'مجھے Panadol چاہیے');

  expect(screen.root).toHaveTextContent('\u2068مجھے Panadol چاہیے\u2069');
});

test.each(['en', 'ur'])(
  'sets a drug name inside Urdu in Inter when the language is %s',
  async (language) => {
    await renderText(language, 'مجھے Panadol چاہیے');

    expect(screen.getByText('Panadol')).toHaveStyle({ fontFamily: 'Inter_400Regular' });
  },
);
