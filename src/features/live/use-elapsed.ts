import { useEffect, useState } from 'react';

const TICK_MS = 250;

/** The ms since `sinceT`, which is on the clock of `performance.now()`. */
export function useElapsedMs(sinceT: number): number {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const ticker = setInterval(() => setElapsedMs(performance.now() - sinceT), TICK_MS);
    return () => clearInterval(ticker);
  }, [sinceT]);
  return elapsedMs;
}
