import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithTheme } from '@test/renderWithTheme';

import { Button } from '../Button';
import { Sheet } from './Sheet';

function NestedSheets() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet isOpen={isOpen} title="Add a reading">
      <Button label="Save" onPress={() => setIsOpen(false)} />
      <Sheet isOpen title="Date" />
    </Sheet>
  );
}

test('hides a nested sheet before its parent', () => {
  renderWithTheme(<NestedSheets />);
  expect(screen.getByText('Date')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.queryByText('Date')).not.toBeOnTheScreen();
  expect(screen.getByText('Add a reading')).toBeOnTheScreen();
});
