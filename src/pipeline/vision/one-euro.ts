export interface OneEuroTuning {
  /** Lower holds a still subject steadier. */
  minCutoffHz: number;
  /** Hz added for each body length a second of speed: higher lags less. */
  beta: number;
}

const SPEED_CUTOFF_HZ = 1;

function blendOf(cutoffHz: number, seconds: number): number {
  return 1 / (1 + 1 / (2 * Math.PI * cutoffHz * seconds));
}

export type Smoother = (values: Float32Array, t: number, bodyLength: number) => Float32Array;

/** Casiez, Roussel and Vogel's One Euro filter over a vector. Each call reuses the result. */
export function createOneEuro({ minCutoffHz, beta }: OneEuroTuning): Smoother {
  let last: { t: number; values: Float32Array; speeds: Float32Array } | undefined;
  return (values, t, bodyLength) => {
    last ??= { t, values: values.slice(), speeds: new Float32Array(values.length) };
    const { values: smooth, speeds } = last;
    const seconds = (t - last.t) / 1000;
    if (seconds <= 0) return smooth;
    last.t = t;
    const speedBlend = blendOf(SPEED_CUTOFF_HZ, seconds);
    for (let i = 0; i < values.length; i++) {
      const step = values[i] - smooth[i];
      speeds[i] += (step / bodyLength / seconds - speeds[i]) * speedBlend;
      smooth[i] += step * blendOf(minCutoffHz + beta * Math.abs(speeds[i]), seconds);
    }
    return smooth;
  };
}
