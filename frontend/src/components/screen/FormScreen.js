import { Screen } from './Screen';
import { SubmitButton } from '../form/SubmitButton';
import { UnsavedChangesGuard } from '../overlays/UnsavedChangesGuard';

/**
 * A `Screen` that pins the submit button of a `useValidatedForm`, and asks before the user leaves
 * with unsaved changes. `submitLabel` defaults to "Save".
 */
export function FormScreen({
  form,
  submitLabel,
  isSubmitDisabled,
  hasUnsavedChanges = form.hasUnsavedChanges,
  children,
  ...screenProps
}) {
  const footer = (
    <SubmitButton form={form} size="large" label={submitLabel} isDisabled={isSubmitDisabled} />
  );
  return (
    <Screen footer={footer} {...screenProps}>
      {children}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} isSubmitting={form.isSubmitting} />
    </Screen>
  );
}
