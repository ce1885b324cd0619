import { useEffect, useReducer } from 'react';
import { SECOND, type Millis } from '../../domain/time';

/** Reads the clock on each tick, so it is right after timers have slept in the background. */
export function useSecondsUntil(moment: Millis): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = Math.max(0, Math.ceil((moment - Date.now()) / SECOND));
  const isRunning = seconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(tick, SECOND / 2);
    return () => clearInterval(timer);
  }, [isRunning]);

  return seconds;
}
