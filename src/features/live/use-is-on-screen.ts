import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isPrompting } from '@/platform/camera/permissions';

/** Whether this is the top screen of an app that is in front. */
export function useIsOnScreen(): boolean {
  const [isInFront, setIsInFront] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInFront(state !== 'background' || isPrompting()),
    );
    return () => subscription.remove();
  }, []);
  return useIsFocused() && isInFront;
}
