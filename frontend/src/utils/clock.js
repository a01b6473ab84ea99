// A smaller difference is network latency, not a wrong clock.
const MIN_OFFSET_MS = 5000;

let serverOffsetMs = 0;

/** The server's time. Countdowns and "today" stay right on a phone whose clock is wrong. */
export function getNow() {
  return new Date(Date.now() + serverOffsetMs);
}

export function synchronizeClock(serverTimeMs) {
  const offsetMs = serverTimeMs - Date.now();
  serverOffsetMs = Math.abs(offsetMs) < MIN_OFFSET_MS ? 0 : offsetMs;
}
