import { createPetReader, type PetReader } from '@/pipeline/reader';
import type { Sample } from '@/pipeline/types';
import { dropAlpha } from '@/pipeline/vision/letterbox';
import { FRAME_SIDE, type ModelFrame, type Models } from '@/pipeline/vision/models';
import { workerPort } from '../ports';
import { connect } from '../protocol';
import { failAs } from '../video-error';

export interface ReaderCalls<Assets> {
  load: (assets: Assets) => Promise<void>;
  read: (frame: Omit<ModelFrame, 'rgb'>, rgba: Uint8Array) => Promise<Sample>;
}

/** Runs in the worker at the far end of a `ReaderThread`. */
export function serveReader<Assets>(loadModels: (assets: Assets) => Promise<Models>): void {
  let reader: PetReader;
  const rgb = new Uint8Array(FRAME_SIDE * FRAME_SIDE * 3);
  let turn: Promise<unknown> = Promise.resolve();

  connect(workerPort(self), {
    async load(assets) {
      reader = createPetReader(await loadModels(assets).catch(failAs('interrupted')));
    },
    read(frame, rgba) {
      const sample = turn.then(() => {
        dropAlpha(rgba, rgb);
        return reader.read({ ...frame, rgb });
      });
      turn = sample;
      return sample;
    },
  } satisfies ReaderCalls<Assets>);
}
