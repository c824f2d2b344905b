import { Workbox } from 'workbox-window';

import type { OfflineCopy } from './types';

/** Shared by the tabs that hold updates back: a new version deletes files that they may yet load. */
const HOLD = 'pet-camera/hold-updates';

/** Browsers offer service workers only over HTTPS and on localhost. */
const workbox =
  !__DEV__ && 'serviceWorker' in navigator ? new Workbox('/service-worker.js') : undefined;

let holds = 0;
let outdated = false;

function updateUnlessHeld(): void {
  if (holds > 0) return;
  if (outdated) return location.reload();
  void navigator.locks.request(HOLD, { ifAvailable: true }, (lock) => {
    if (lock) workbox?.messageSkipWaiting();
  });
}

/** With no network or no room, the app goes on as it is and tries again at the next visit. */
function tryAgainLater(): void {}

export const offlineCopy: OfflineCopy = {
  keep() {
    if (!workbox) return;
    let hadCopy = navigator.serviceWorker.controller !== null;
    workbox.addEventListener('waiting', updateUnlessHeld);
    workbox.addEventListener('controlling', () => {
      outdated = hadCopy;
      hadCopy = true;
      updateUnlessHeld();
    });
    workbox.register().catch(tryAgainLater);
    // An installed app can stay open for weeks without the page load at which browsers look.
    document.addEventListener('visibilitychange', () => {
      if (document.visibilityState === 'visible') workbox.update().catch(tryAgainLater);
    });
  },

  holdUpdates() {
    if (!workbox) return () => {};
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
