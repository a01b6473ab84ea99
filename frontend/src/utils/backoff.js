const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** Exponential, with jitter so that phones do not all return at once after a server restart. */
export function calculateBackoffMs(failureCount) {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
