import { router } from 'expo-router';

import { isPremium } from './entitlement';
import { refreshStanding, usePremium } from './store';

export function useIsPremium(): boolean {
  return usePremium(({ standing }) => isPremium(standing));
}

/** Guards recording, export, sharing and saving. Without Premium it opens that screen instead. */
export function requirePremium(): boolean {
  if (isPremium(refreshStanding())) return true;
  // Unlike `push`, this opens one screen for a double tap.
  router.navigate('/premium');
  return false;
}
