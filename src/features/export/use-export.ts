import { useEffect, useState } from 'react';

import { videoEngine, VideoError, type VideoErrorReason } from '@/media';
import { haptics } from '@/ui/haptics';

import { inForeground } from './foreground';
import type { ExportJob } from './job';
import { makeClip } from './make-clip';
import { discardRecording } from './recordings';

export type Setback = { kind: 'cancelled' } | { kind: 'lost' } | { kind: 'failed'; error: unknown };

const BEYOND_RETRY: VideoErrorReason[] = ['empty', 'not-a-video', 'damaged', 'no-picture'];

/** A recording that the system cut off may hold no video at all. */
async function isLost(job: ExportJob): Promise<boolean> {
  try {
    await videoEngine.probe(await job.openFootage());
    return false;
  } catch (error) {
    return isBeyondRetry(error);
  }
}

const isBeyondRetry = (error: unknown): boolean =>
  error instanceof VideoError && BEYOND_RETRY.includes(error.reason);

/** Exports the job while the component is mounted, and gives the progress in percent. */
export function useExport(job: ExportJob, onSetback: (setback: Setback) => void): number {
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const onProgress = (fraction: number) => setPercent(Math.floor(fraction * 100));
    let mounted = true;

    async function run(): Promise<Setback | undefined> {
      try {
        await inForeground(controller, () =>
          makeClip(job, { signal: controller.signal, onProgress }),
        );
        haptics.success();
      } catch (error) {
        if (mounted && !(error instanceof VideoError)) console.error('The export failed', error);
        const lost = job.source === 'live' && isBeyondRetry(error) && (await isLost(job));
        return lost ? { kind: 'lost' } : { kind: 'failed', error };
      }
    }

    void run().then(async (setback) => {
      if (setback && mounted) onSetback(setback);
      if (setback?.kind !== 'failed') await discardRecording(job.id);
    });
    return () => {
      mounted = false;
      controller.abort();
    };
  }, [job, onSetback]);

  return percent;
}
