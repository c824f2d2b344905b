import detector from '@assets/models/detector.tflite';
import keypoints from '@assets/models/keypoints.tflite';
import posture from '@assets/models/posture.tflite';
import { Asset } from 'expo-asset';

import type { ModelName } from '@/pipeline/vision/models';

const MODEL_ASSETS = { detector, keypoints, posture };

/** A `file://` URL. In an Android release the asset itself is only a resource's name. */
export async function modelFileUrl(name: ModelName): Promise<string> {
  const [{ localUri }] = await Asset.loadAsync(MODEL_ASSETS[name]);
  if (!localUri) throw new Error(`The ${name} model is not in the app's bundle`);
  return localUri;
}
