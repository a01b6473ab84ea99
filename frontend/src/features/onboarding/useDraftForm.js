import { useEffect, useEffectEvent } from 'react';

import { useValidatedForm } from '@/hooks/useValidatedForm';

import { useWizard } from './wizardContext';

/**
 * A form whose every change is stored as the draft that `applyValues(draft, values)` returns.
 * `parseValues` resolves to the parsed values, or shows the errors and resolves to null.
 */
export function useDraftForm({ schema, defaultValues, applyValues }) {
  const { draft } = useWizard();
  const form = useValidatedForm({ schema, defaultValues });
  const { subscribe, handleSubmit } = form;

  const storeValues = useEffectEvent((values) =>
    draft.setState((state) => applyValues(state, values)),
  );
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeValues(values) }),
    [subscribe],
  );

  const parseValues = () => new Promise((resolve) => handleSubmit(resolve, () => resolve(null))());
  return { ...form, parseValues };
}
