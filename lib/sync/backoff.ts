const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 300_000;

/** Doubles with each failure. The jitter keeps a crew's devices from retrying in step. */
export function getRetryDelayMs(failureCount: number): number {
  const ceiling = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return ceiling * (0.5 + Math.random() / 2);
}
