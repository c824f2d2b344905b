/** fast-tflite over LiteRT.js, so the real models run. After HybridTfliteModel.cpp. */
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { TextDecoder } from 'node:util';

export const tflite = { loads: 0, refusesToLoad: false };

/** Required only here, so that tests which never open the camera do not pay for it. */
export async function startLiteRt() {
  // LiteRT starts by making a UTF-16 decoder, and Expo's knows only UTF-8.
  const expoDecoder = globalThis.TextDecoder;
  Object.assign(globalThis, { TextDecoder });
  await jest.requireActual<typeof import('@tools/node/models')>('@tools/node/models').loadRuntime();
  globalThis.TextDecoder = expoDecoder;
  return jest.requireActual<typeof import('@litertjs/core')>('@litertjs/core');
}

let liteRt: ReturnType<typeof startLiteRt> | undefined;

export async function loadTensorflowModel({ url }: { url: string }, delegates: string[]) {
  const { loadAndCompile, Tensor } = await (liteRt ??= startLiteRt());
  // A delegate may refuse a model, and here every one does.
  if (tflite.refusesToLoad || delegates.length > 0) {
    throw new Error('Failed to create TFLite interpreter!');
  }
  const bytes = new Uint8Array(readFileSync(fileURLToPath(url)));
  const model = await loadAndCompile(bytes, { accelerator: 'wasm' });
  tflite.loads++;
  let output: Float32Array | undefined;
  let isRunning = false;

  return {
    async run(inputs: ArrayBuffer[]) {
      if (inputs.some(ArrayBuffer.isView)) throw new Error('Object is not an ArrayBuffer');
      if (isRunning) throw new Error('An interpreter was used by two threads at once');
      const tensors = model.getInputDetails().map(({ dtype, shape }, index) => {
        const data = new (dtype === 'uint8' ? Uint8Array : Float32Array)(inputs[index]);
        return new Tensor(data, Array.from(shape));
      });
      isRunning = true;
      await new Promise(setImmediate);
      const [result] = await model.run(tensors);
      isRunning = false;

      // Every run answers in the same buffer.
      const values = result.toTypedArray();
      (output ??= new Float32Array(values.length)).set(values);
      for (const tensor of [...tensors, result]) tensor.delete();
      return [output.buffer];
    },
  };
}
