import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { renderWithTheme } from '@test/renderWithTheme';

import { FormSheet } from './FormSheet';

async function pressClose(form) {
  const onClose = jest.fn();
  renderWithTheme(<FormSheet isOpen title="Add allergy" form={form} onClose={onClose} />);
  await pressButton('Close');
  return onClose;
}

test('closes an unchanged form', async () => {
  expect(await pressClose({})).toHaveBeenCalled();
});

test('asks before closing an edited form', async () => {
  await pressClose({ hasUnsavedChanges: true });

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('stays open during a save', async () => {
  expect(await pressClose({ isSubmitting: true })).not.toHaveBeenCalled();
});
