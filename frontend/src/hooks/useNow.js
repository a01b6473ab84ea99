import { useEffect, useState } from 'react';

import { getNow } from '@/utils/clock';

/** The server's time, updated every `intervalMs`. */
export function useNow(intervalMs = 30_000) {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const interval = setInterval(() => setNow(getNow()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return now;
}
