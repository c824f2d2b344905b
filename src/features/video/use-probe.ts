import { useEffect, useState } from 'react';

import { videoEngine, type VideoInfo } from '@/media';
import type { LocalFile } from '@/platform/files';

type Probe = { info: VideoInfo } | { error: unknown };

/** Undefined until the engine has answered. */
export function useProbe(video: LocalFile): Probe | undefined {
  const [probe, setProbe] = useState<Probe>();
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    videoEngine.probe(video, { signal }).then(
      (info) => setProbe({ info }),
      (error: unknown) => signal.aborted || setProbe({ error }),
    );
    return () => controller.abort();
  }, [video]);
  return probe;
}
