import { act, renderHook } from '@testing-library/react-native';
import { useController } from 'react-hook-form';

import { dismissToast, useToastStore } from '@/services/toasts';
import { yup } from '@/utils/schemas';

import { useValidatedForm } from './useValidatedForm';

const schema = yup.object({ city: yup.string().required() });

function renderForm(defaultValues, onSubmit) {
  return renderHook(() => {
    const form = useValidatedForm({ schema, defaultValues, onSubmit });
    return { form, field: useController({ control: form.control, name: 'city' }).field };
  }).result.current;
}

beforeEach(dismissToast);

test('shows a toast when no invalid field can take the focus', async () => {
  const { form } = renderForm({ city: null });

  await act(form.submit);

  expect(useToastStore.getState().toast.message).toBe('Some details need correcting.');
});

test('focuses an invalid text input without a toast', async () => {
  const { form, field } = renderForm({ city: null });
  const input = { focus: jest.fn() };
  field.ref(input);

  await act(form.submit);

  expect(input.focus).toHaveBeenCalled();
  expect(useToastStore.getState().toast).toBeNull();
});

test('submits once for two presses before the next render', async () => {
  const onSubmit = jest.fn();
  const { form } = renderForm({ city: 'lahore' }, onSubmit);

  await act(() => Promise.all([form.submit(), form.submit()]));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});
