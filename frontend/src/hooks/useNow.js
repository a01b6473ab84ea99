import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getNow } from '@/utils/clock';

/** The server's time, updated every `intervalMs` and on return from the background. */
export function useNow(intervalMs = 30_000) {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const interval = setInterval(() => setNow(getNow()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  useEffect(() => focusManager.subscribe(() => setNow(getNow())), []);
  return now;
}
