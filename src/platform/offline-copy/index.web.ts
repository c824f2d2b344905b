import type { OfflineCopy } from './types';

/** Shared by the tabs that hold updates back: a new version deletes files that they may yet load. */
const HOLD = 'pet-camera/hold-updates';

/** Browsers offer service workers only over HTTPS and on localhost. */
const enabled = !__DEV__ && 'serviceWorker' in navigator;

/** The worker whose version this page runs. On a first visit, the first to arrive. */
let ownWorker = enabled ? navigator.serviceWorker.controller : null;
let holds = 0;

function updateUnlessHeld(): void {
  const { controller } = navigator.serviceWorker;
  ownWorker ??= controller;
  if (holds > 0) return;
  if (controller !== ownWorker) return location.reload();
  void activateWaitingWorker();
}

async function activateWaitingWorker(): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  // Acquiring the lock instead would make a concurrent call of this function look like a hold.
  const { held = [] } = await navigator.locks.query();
  if (held.some(({ name }) => name === HOLD)) return;
  registration?.waiting?.postMessage({ type: 'SKIP_WAITING' });
}

async function fetchNewestVersion(): Promise<void> {
  if (document.visibilityState === 'hidden') return;
  try {
    const registration = await navigator.serviceWorker.register('/service-worker.js');
    await registration.update();
    registration.installing?.addEventListener('statechange', updateUnlessHeld);
  } catch {
    // With no network the app goes on as it is, and looks again when it is next shown.
  }
  updateUnlessHeld();
}

export const offlineCopy: OfflineCopy = {
  keep() {
    if (!enabled) return;
    navigator.serviceWorker.addEventListener('controllerchange', updateUnlessHeld);
    // An installed app can stay open for weeks without a page load.
    document.addEventListener('visibilitychange', () => void fetchNewestVersion());
    void fetchNewestVersion();
  },

  holdUpdates() {
    if (!enabled) return () => {};
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    holds += 1;
    void navigator.locks.request(HOLD, { mode: 'shared' }, () => released).then(updateUnlessHeld);
    return () => {
      holds -= 1;
      release();
    };
  },
};
