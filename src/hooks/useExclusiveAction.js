import { useRef } from 'react';

/** Wraps an async `action` so that a call is ignored while an earlier call is still running. */
export function useExclusiveAction(action) {
  const isRunning = useRef(false);

  return async function runAction() {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action();
    } finally {
      isRunning.current = false;
    }
  };
}
