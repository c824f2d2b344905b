import type { CameraVideoOutput } from 'react-native-vision-camera';

import type { Footage, Recording } from './types';

const CLOCK_CHECK_MS = 250;

export async function record(
  output: CameraVideoOutput,
  limitMs: number,
): Promise<Omit<Recording, 'hasSound'>> {
  // iOS would choose HEVC. Android ignores this, and records standard range as H.264 anyway.
  await output.setOutputSettings({ codec: 'h264' });
  const recorder = await output.createRecorder({ maxDuration: limitMs / 1000 });

  let end!: () => void;
  const ended = new Promise<void>((resolve) => (end = () => resolve()));
  // iOS reports an interruption as an error, though it has usually finished the file.
  await recorder.startRecording(end, end);

  // "Started" comes before the first frame on Android and after it on iOS. What has been written
  // so far tells when that frame really was, best at the moment when the encoder lags least.
  const startedT = performance.now();
  const estimates: number[] = [];
  const clockCheck = setInterval(() => {
    const writtenMs = recorder.recordedDuration * 1000;
    if (writtenMs > 0) estimates.push(performance.now() - writtenMs);
  }, CLOCK_CHECK_MS);

  let over = false;
  return {
    stop() {
      // On iOS a spent recorder would stop its output's next recording. Android rejects if the
      // recording has just ended by itself.
      if (!over) recorder.stopRecording().catch(() => undefined);
    },
    finished: ended.then((): Footage => {
      over = true;
      clearInterval(clockCheck);
      return {
        file: { uri: `file://${encodeURI(recorder.filePath)}` },
        startT: estimates.length > 0 ? Math.min(...estimates) : startedT,
      };
    }),
  };
}
