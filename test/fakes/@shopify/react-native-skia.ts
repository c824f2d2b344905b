/** Real Skia, through CanvasKit. That starts asynchronously, so it arrives with the first file read. */
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { TextDecoder } from 'node:util';

import { loadSkia } from '../../support/skia';

export const Skia = {
  Data: {
    /** As on a phone, it takes a URL and not a path. */
    async fromURI(uri: string) {
      // CanvasKit needs UTF-16, which Expo's decoder lacks.
      Object.assign(globalThis, { TextDecoder });
      const { Data, ...rest } = (await loadSkia()).skia;
      Object.assign(Skia, rest);
      return Data.fromBytes(readFileSync(fileURLToPath(uri)));
    },
  },
};
