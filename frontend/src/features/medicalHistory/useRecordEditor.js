import { useState } from 'react';

/** `open(record)` edits a saved record. Without an `id`, `record` presets the form of a new one. */
export function useRecordEditor() {
  const [state, setState] = useState({ isOpen: false, openCount: 0 });
  return {
    ...state,
    open: (record) =>
      setState(({ openCount }) => ({ isOpen: true, openCount: openCount + 1, record })),
    close: () => setState((current) => ({ ...current, isOpen: false })),
  };
}
