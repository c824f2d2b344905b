import { readFileSync } from 'node:fs';

import { MODEL_NAMES } from '@/pipeline/vision/models';
import { readModel } from '@tools/node/models';

import { describeTflite } from './tflite';

// Builtin op code, then a version that TensorFlow Lite 2.17 registers (core/kernels/register.cc).
// prettier-ignore
const SUPPORTED = {
  ADD: [0, 5], AVERAGE_POOL_2D: [1, 3], CONCATENATION: [2, 4], CONV_2D: [3, 7],
  DEPTHWISE_CONV_2D: [4, 7], DEQUANTIZE: [6, 5], FULLY_CONNECTED: [9, 10], MAX_POOL_2D: [17, 3],
  MUL: [18, 7], RELU: [19, 3], RESHAPE: [22, 1], RESIZE_BILINEAR: [23, 4], SOFTMAX: [25, 3],
  TANH: [28, 3], PAD: [34, 4], GATHER: [36, 6], TRANSPOSE: [39, 6], MEAN: [40, 3], SUB: [41, 5],
  DIV: [42, 2], STRIDED_SLICE: [45, 8], EXP: [47, 2], TOPK_V2: [48, 3], CAST: [53, 5],
  MINIMUM: [57, 4], LOG: [73, 2], SUM: [74, 2], SQRT: [75, 1], RSQRT: [76, 2], ABS: [101, 5],
} satisfies Record<string, [number, number]>;
const NEWEST_VERSION = new Map<number, number>(Object.values(SUPPORTED));

const FRAME = { type: 'uint8', shape: [1, 640, 640, 3] };
const floats = (...shape: number[]) => ({ type: 'float32', shape });
const SIGNATURES = {
  detector: { inputs: [FRAME], outputs: [floats(6, 6)] },
  keypoints: { inputs: [FRAME, floats(3)], outputs: [floats(1, 74)] },
  posture: { inputs: [floats(1, 8, 74)], outputs: [floats(1, 9)] },
};

test('the phone runtime is still the one that the table describes', () => {
  const podspec = 'node_modules/react-native-fast-tflite/react-native-fast-tflite.podspec';
  expect(readFileSync(podspec, 'utf8')).toContain('"TensorFlowLiteC", "2.17.0"');
});

test('the models take at most 10 MB together', () => {
  const bytes = MODEL_NAMES.reduce((sum, name) => sum + readModel(name).length, 0);
  expect(bytes).toBeLessThanOrEqual(10_000_000);
});

describe.each(MODEL_NAMES)('%s.tflite', (name) => {
  const model = describeTflite(readModel(name));

  test('uses only ops and op versions that react-native-fast-tflite has', () => {
    expect(model.ops.length).toBeGreaterThan(5);
    expect(
      model.ops.filter(({ code, version }) => version > (NEWEST_VERSION.get(code) ?? 0)),
    ).toEqual([]);
  });

  test('has static shapes and plain tensor types', () => {
    expect(model.tensors.filter(({ type, isDynamic }) => isDynamic || type === 'other')).toEqual(
      [],
    );
  });

  test('takes and gives what the pipeline expects, in order', () => {
    expect(model).toMatchObject(SIGNATURES[name]);
  });
});
