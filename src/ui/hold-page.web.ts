import type { HoldPage } from './contracts';

export const holdPage: HoldPage = (onBack) => {
  const hold = new AbortController();
  const { signal } = hold;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  // The router learns of the browser's Back only once it has happened, and then asks no screen.
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onBack();
    },
    { signal },
  );
  return () => hold.abort();
};
