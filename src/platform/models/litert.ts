import { loadAndCompile, Tensor, type TypedArray } from '@litertjs/core';

import type { ModelName, Models, RunModel } from '@/pipeline/vision/models';

/** `loadLiteRt` must have finished first. */
export async function compileModel(bytes: Uint8Array): Promise<RunModel> {
  const model = await loadAndCompile(bytes, { accelerator: 'wasm', cpuOptions: { numThreads: 1 } });
  const shapes = model.getInputDetails().map((input) => Array.from(input.shape));
  return async (inputs) => {
    const tensors = inputs.map((data, index) => new Tensor(data as TypedArray, shapes[index]));
    try {
      const outputs = await model.run(tensors);
      tensors.push(...outputs);
      return outputs[0].toTypedArray() as Float32Array;
    } finally {
      for (const tensor of tensors) tensor.delete();
    }
  };
}

export async function compileModels(bytes: Record<ModelName, Uint8Array>): Promise<Models> {
  return {
    detector: await compileModel(bytes.detector),
    keypoints: await compileModel(bytes.keypoints),
    posture: await compileModel(bytes.posture),
  };
}
