import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { useValidatedForm } from '@/hooks/useValidatedForm';
import { ApiError } from '@/services/apiError';
import { navigationRef } from '@/services/navigationRef';
import { yup } from '@/utils/schemas';
import { fillField, pressButton } from '@test/actions';
import { renderWithTheme } from '@test/renderWithTheme';

import { FormScreen } from './FormScreen';
import { TextField } from '../form/TextField';

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { routes: [{ name: 'Home' }, { name: 'Detail' }, { name: 'Editor' }] };

let pendingRequest;

function Editor({ navigation }) {
  const form = useValidatedForm({
    schema: yup.object({ note: yup.string() }),
    defaultValues: { note: '' },
    async onSubmit() {
      await sendRequest();
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title="Editor">
      <TextField form={form} name="note" label="Note" />
    </FormScreen>
  );
}

function sendRequest() {
  return new Promise((resolve, reject) => {
    pendingRequest = { resolve, reject };
  });
}

beforeEach(async () => {
  renderWithTheme(
    <NavigationContainer ref={navigationRef} initialState={INITIAL_STATE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={View} />
        <Stack.Screen name="Detail" component={View} />
        <Stack.Screen name="Editor" component={Editor} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await fillField('Note', 'Chest pain');
});

test('asks before leaving an edited form', async () => {
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the typed text when Back is pressed during a save that fails', async () => {
  await pressButton('Save');
  await pressButton('Back');

  await act(async () => pendingRequest.reject(new ApiError({ code: 'timeout' })));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Chest pain');
});

test('goes back once when Back is pressed during a save that succeeds', async () => {
  await pressButton('Save');
  await pressButton('Back');

  await act(async () => pendingRequest.resolve());

  expect(navigationRef.getCurrentRoute().name).toBe('Detail');
});
