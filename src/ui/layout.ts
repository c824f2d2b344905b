import { StyleSheet } from 'react-native';

import { CONTENT_WIDTH, space } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** The full width of a phone, and the middle of a desktop window. */
  column: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.l,
  },
});
