import { useState } from 'react';

import { Sheet } from './Sheet';
import { DiscardChangesSheet } from './UnsavedChangesGuard';

/** A `Sheet` that asks before it closes over unsaved changes. */
export function FormSheet({ hasUnsavedChanges, onClose, children, ...sheetProps }) {
  const [confirmation, setConfirmation] = useState('hidden');

  function closeIfDiscarded() {
    setConfirmation('hidden');
    if (confirmation === 'discarded') onClose();
  }

  return (
    <Sheet onClose={hasUnsavedChanges ? () => setConfirmation('open') : onClose} {...sheetProps}>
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
