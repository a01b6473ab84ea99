import { screen } from '@testing-library/react-native';

import { renderWithTheme } from '@test/renderWithTheme';

import { DetailLine } from './DetailLine';

const DETAILS = 'مریض · syeda.gardezi@example.com';

beforeEach(() => {
  renderWithTheme(<DetailLine text={DETAILS} />, { isRtl: true });
});

test('truncates an English part on an Urdu screen at its own end', () => {
  expect(screen.getByText('syeda.gardezi@example.com')).toHaveStyle({ writingDirection: 'ltr' });
});

test('does not shrink a shorter part', () => {
  expect(screen.getByText('مریض')).toHaveStyle({ flexShrink: 0 });
});
