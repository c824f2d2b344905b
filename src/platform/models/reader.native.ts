import { loadTensorflowModel } from 'react-native-fast-tflite';

import { createPetReader } from '@/pipeline/reader';
import {
  MODEL_NAMES,
  type ModelFrame,
  type ModelName,
  type Models,
  type RunModel,
} from '@/pipeline/vision/models';

import { modelFileUrl } from './model-files';
import type { OpenReader } from './types';

export type CameraFrame = ModelFrame;

async function loadModel(name: ModelName): Promise<RunModel> {
  // No delegate: the CPU runs every op, and gives the numbers that the models were scored with.
  const model = await loadTensorflowModel({ url: await modelFileUrl(name) }, []);
  return async (inputs) => {
    // `run` copies the inputs before it returns, and then works on a thread of its own.
    const [output] = await model.run(inputs.map((input) => input.buffer as ArrayBuffer));
    return new Float32Array(output);
  };
}

let models: Promise<Models> | undefined;

function loadModels(): Promise<Models> {
  if (!models) {
    models = Promise.all(MODEL_NAMES.map(loadModel)).then(([detector, keypoints, posture]) => ({
      detector,
      keypoints,
      posture,
    }));
    models.catch(() => (models = undefined));
  }
  return models;
}

export const openReader: OpenReader<CameraFrame> = async () => {
  const reader = createPetReader(await loadModels());
  return (frame) => reader.read(frame);
};

export function preloadReader(): void {
  void loadModels();
}
