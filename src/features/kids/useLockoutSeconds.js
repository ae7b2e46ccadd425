import { useEffect, useState } from 'react';
import { setLockoutDeadline, useChildSessionStore } from './childSession.store';
import {
  createLockoutDeadline,
  getLockoutSecondsLeft,
  LOCKOUT_SECONDS,
} from './grownUpCheck.rules';

const TICK_INTERVAL_MS = 250;

/** Returns the seconds left of the stored lockout, or 0, and ends the lockout when it expires. */
export function useLockoutSeconds() {
  const lockedUntil = useChildSessionStore((session) => session.lockedUntil);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (lockedUntil === null) return undefined;
    const timer = setInterval(() => {
      const currentTime = Date.now();
      const secondsLeft = getLockoutSecondsLeft(lockedUntil, currentTime);
      setNow(currentTime);
      if (secondsLeft === 0) setLockoutDeadline(null);
      // The clock was moved back; without this, the adult could be locked out for days.
      if (secondsLeft > LOCKOUT_SECONDS) setLockoutDeadline(createLockoutDeadline(currentTime));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [lockedUntil]);

  return Math.min(getLockoutSecondsLeft(lockedUntil, now), LOCKOUT_SECONDS);
}
