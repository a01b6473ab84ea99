import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { Button } from '../Button';
import { DOUBLE_TAP_TIMEOUT_MS } from '../Touchable';

/** Submits a `useValidatedForm`. It takes the props of `Button`, and `label` defaults to "Save". */
export function SubmitButton({ form, label, ...buttonProps }) {
  const { t } = useTranslation();
  const [pressCount, setPressCount] = useState(0);
  // A fast reply can end `isSubmitting` between the two presses of a double tap.
  const wasJustPressed = useDebouncedValue(pressCount, DOUBLE_TAP_TIMEOUT_MS) !== pressCount;

  function submitForm() {
    setPressCount(pressCount + 1);
    form.submit();
  }

  return (
    <Button
      label={label ?? t('actions.save')}
      isLoading={form.isSubmitting}
      isBusy={form.isSubmitting || wasJustPressed}
      onPress={submitForm}
      {...buttonProps}
    />
  );
}
