import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, busy: false }));
}

export async function chooseRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** `dateObject` is what the native picker reports, in the phone's zone. */
export async function pickDateTime(label, dateObject) {
  await pressButton(new RegExp(`^${label}, `));
  fireEvent(await screen.findByTestId('native-date-time-picker'), 'valueChange', {}, dateObject);
  if (Platform.OS === 'ios') await pressButton('Done');
  await waitFor(() =>
    expect(screen.queryByTestId('native-date-time-picker')).not.toBeOnTheScreen(),
  );
}
