import { router } from 'expo-router';

import { isPremium } from './entitlement';
import { refreshStanding, usePremium } from './store';

export type PremiumAccess = 'premium' | 'lapsed' | 'free';

export function usePremiumAccess(): PremiumAccess {
  return usePremium(({ standing, entitlement }) => {
    if (isPremium(standing)) return 'premium';
    return entitlement.validUntil ? 'lapsed' : 'free';
  });
}

export function useIsPremium(): boolean {
  return usePremiumAccess() === 'premium';
}

/** Guards recording, export, sharing and saving. Without Premium it opens that screen instead. */
export function requirePremium(): boolean {
  if (isPremium(refreshStanding())) return true;
  // Unlike `push`, this opens one screen for a double tap.
  router.navigate('/premium');
  return false;
}
