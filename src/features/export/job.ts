import { router } from 'expo-router';

import type { Clip } from '@/features/clips/store';
import type { Timeline } from '@/pipeline/types';
import type { LocalFile } from '@/platform/files';

/** Footage and the bubbles to burn into it. The clip that it becomes takes its id. */
export interface ExportJob extends Pick<Clip, 'id' | 'petId' | 'source'> {
  timeline: Timeline;
  openFootage: () => Promise<LocalFile>;
}

/** A route's address can carry only the id. */
let handedOver: ExportJob | undefined;

export function openExport(job: ExportJob): void {
  handedOver = job;
  router.navigate({ pathname: '/export', params: { id: job.id } });
}

export function handedOverJob(id: string): ExportJob | undefined {
  return handedOver?.id === id ? handedOver : undefined;
}

/** Lets go of the footage, which the browser may be holding in memory. */
export function forgetJob(id: string): void {
  if (handedOverJob(id)) handedOver = undefined;
}
