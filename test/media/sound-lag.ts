import { SOUND_RATE, soundOf } from './ffmpeg';

const MAX_LAG = SOUND_RATE / 10;

/** How late the copy's sound is against the source's, and how alike (0 to 1) they are at that lag. */
export async function compareSound(source: string, copy: string) {
  const [a, b] = await Promise.all([source, copy].map(soundOf));
  const dot = (x: Float32Array, y: Float32Array, lag: number) => {
    let sum = 0;
    const end = Math.min(x.length, y.length - lag);
    for (let i = Math.max(0, -lag); i < end; i++) sum += x[i] * y[i + lag];
    return sum;
  };
  const energy = Math.sqrt(dot(a, a, 0) * dot(b, b, 0));
  let best = { lagMs: 0, likeness: dot(a, b, 0) / energy };
  for (let lag = -MAX_LAG; lag <= MAX_LAG; lag++) {
    const likeness = dot(a, b, lag) / energy;
    if (likeness > best.likeness + 0.01) best = { lagMs: (lag * 1000) / SOUND_RATE, likeness };
  }
  return { ...best, silent: dot(a, a, 0) === 0 };
}
