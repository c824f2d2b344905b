import { router } from 'expo-router';

/** Goes back a screen, or home from a screen that a link opened. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
