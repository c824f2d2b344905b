import { AppState, Platform } from 'react-native';

import { VideoError } from '@/media';

/** Phones take the codecs from an app in the background. A browser's hidden tab works on. */
const isSuspended = (): boolean => Platform.OS !== 'web' && AppState.currentState === 'background';

/**
 * Starts the work once the app is in front. If the app then leaves, it is cancelled through
 * `controller` and fails as interrupted.
 */
export async function inForeground(
  controller: AbortController,
  work: () => Promise<void>,
): Promise<void> {
  let onChange = (): void => {};
  const subscription = AppState.addEventListener('change', () => onChange());
  let interrupted = false;
  try {
    while (isSuspended()) await new Promise<void>((changed) => (onChange = changed));
    onChange = () => {
      interrupted ||= isSuspended();
      if (interrupted) controller.abort();
    };
    await work();
  } catch (error) {
    throw interrupted ? new VideoError('interrupted') : error;
  } finally {
    subscription.remove();
  }
}
