import { useEffect } from 'react';

import { usePremium } from './store';
import { watchEntitlement } from './watch';

/** For the root layout. True once the stored entitlement is read, which needs no network. */
export function useEntitlement(): boolean {
  const loaded = usePremium((state) => state.loaded);
  useEffect(() => (loaded ? watchEntitlement() : undefined), [loaded]);
  return loaded;
}
