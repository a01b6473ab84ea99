import { useState } from 'react';

import { Sheet } from './Sheet';
import { DiscardChangesSheet } from './UnsavedChangesGuard';

/** The `Sheet` of a `useValidatedForm`. It asks before it closes over unsaved changes. */
export function FormSheet({ form, onClose, children, ...sheetProps }) {
  const [confirmation, setConfirmation] = useState('hidden');

  function requestClose() {
    // The sheet stays, so that a save that fails keeps what was typed.
    if (form.isSubmitting) return;
    if (form.hasUnsavedChanges) setConfirmation('open');
    else onClose();
  }

  function closeIfDiscarded() {
    setConfirmation('hidden');
    if (confirmation === 'discarded') onClose();
  }

  return (
    <Sheet onClose={requestClose} {...sheetProps}>
      {children}
      <DiscardChangesSheet
        isOpen={confirmation === 'open'}
        onClose={() => setConfirmation('hidden')}
        onConfirm={() => setConfirmation('discarded')}
        onClosed={closeIfDiscarded}
      />
    </Sheet>
  );
}
