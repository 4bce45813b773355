const MIN_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter spreads the reconnections that follow a server restart. */
export function getReconnectDelayMs(failureCount: number): number {
  return Math.min(MIN_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
