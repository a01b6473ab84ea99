import { useEffect } from 'react';

import { getAdapters } from '@/services/adapters';

/** Deletes the copies that remain when the system ends the app during a pick or with a PDF open. */
export function TemporaryFileCleanup() {
  useEffect(() => {
    getAdapters().files.deleteTemporaryFiles();
  }, []);
  return null;
}
