/**
 * Whether `intervalMs` has passed since `lastSuccessAt` (an ISO string, or null for never).
 * A time in the future means that the clock was moved back, and counts as due.
 */
export function isRefreshDue({ lastSuccessAt, intervalMs, now }) {
  if (!lastSuccessAt) return true;
  const elapsedMs = now - Date.parse(lastSuccessAt);
  return elapsedMs < 0 || elapsedMs >= intervalMs;
}
