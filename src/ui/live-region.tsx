import { useEffect, type ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { announce } from './announce';

/** A view that shows `message`, and has screen readers speak it when it appears or changes. */
export function LiveRegion({ message, ...props }: ViewProps & { message: string }): ReactNode {
  useEffect(() => {
    // A browser speaks an alert by itself.
    if (Platform.OS !== 'web') announce(message);
  }, [message]);
  return <View accessible role="alert" {...props} />;
}
