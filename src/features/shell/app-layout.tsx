import { Stack, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { offlineCopy } from '@/platform/offline-copy';
import { cancelDialog } from '@/ui/dialog';
import { useReducedMotion } from '@/ui/motion';

import { useWarmUp } from './use-warm-up';

/** Every screen behind the disclaimer. */
export function AppLayout(): ReactNode {
  const pathname = usePathname();
  const awayFromHome = pathname !== '/';
  const animation = useReducedMotion() ? 'fade' : 'default';

  useWarmUp(awayFromHome);
  useEffect(() => (awayFromHome ? offlineCopy.holdUpdates() : undefined), [awayFromHome]);
  // A question belongs to the screen that asked it, and a browser's Back can take that away.
  useEffect(() => cancelDialog, [pathname]);

  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
