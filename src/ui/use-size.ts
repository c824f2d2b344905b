import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/pipeline/types';

/** A view's size, once it is laid out, and the `onLayout` that measures it. */
export function useSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser gives a screen no size while another covers it.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, onLayout];
}
