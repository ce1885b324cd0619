import { useEffect, useReducer } from 'react';
import { SECOND, type Millis } from '../../domain/time';

/* Both read the clock on each tick, so they are right after timers have slept in the background. */

function useTicks(isRunning: boolean): void {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(tick, SECOND / 2);
    return () => clearInterval(timer);
  }, [isRunning]);
}

export function useSecondsUntil(moment: Millis): number {
  const seconds = Math.max(0, Math.ceil((moment - Date.now()) / SECOND));
  useTicks(seconds > 0);
  return seconds;
}

export function useSecondsSince(moment: Millis): number {
  useTicks(true);
  return Math.floor((Date.now() - moment) / SECOND);
}
