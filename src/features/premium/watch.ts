import { AppState } from 'react-native';

import { recheck } from './actions';
import { readClock, saveClock } from './clock';
import { awaitsNews } from './entitlement';
import { getEntitlement, refreshStanding, usePremium } from './store';

const TICK_MS = 2000;
const LONGEST_RETRY_MS = 60_000;
/** A phone keeps an app alive for weeks, so a launch is not enough to hear of a change. */
const ROUTINE_CHECK_MS = 24 * 60 * 60 * 1000;

function rememberTime(): void {
  if (getEntitlement().validUntil) void saveClock();
}

/**
 * Keeps the standing true while the app runs: checks now, lets Premium lapse on time, and asks
 * again, ever less often, while an answer is due. Returns a function that stops it.
 */
export function watchEntitlement(): () => void {
  let checking = false;
  let askedAtMs = 0;
  let retryMs = TICK_MS;

  async function check(): Promise<void> {
    checking = true;
    await recheck();
    askedAtMs = readClock();
    checking = false;
  }

  function tick(): void {
    refreshStanding();
    const waitMs = awaitsNews(getEntitlement(), readClock()) ? retryMs : ROUTINE_CHECK_MS;
    // The service can set the clock back, which must not put the next check off.
    const due = Math.abs(readClock() - askedAtMs) >= waitMs;
    if (!due || checking || AppState.currentState === 'background') return;
    retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
    void check();
  }

  function startAfresh(): void {
    retryMs = TICK_MS;
    rememberTime();
  }

  rememberTime();
  void check();
  const ticking = setInterval(tick, TICK_MS);
  const appState = AppState.addEventListener('change', () => {
    startAfresh();
    tick();
  });
  const unsubscribe = usePremium.subscribe((state, before) => {
    if (state.standing !== before.standing) startAfresh();
  });

  return () => {
    clearInterval(ticking);
    appState.remove();
    unsubscribe();
  };
}
