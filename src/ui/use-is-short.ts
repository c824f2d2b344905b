import { useWindowDimensions } from 'react-native';

/** Whether the window is so low that decoration should give way to words and controls. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < 740;
}
