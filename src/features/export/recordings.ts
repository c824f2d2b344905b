import { randomUUID } from 'expo-crypto';
import * as z from 'zod/mini';

import { PERSONALITIES, POSTURES, type Timeline } from '@/pipeline/types';
import { files, type LocalFile } from '@/platform/files';
import { createCollection } from '@/platform/storage/collection';

import { openExport, type ExportJob } from './job';

export const RECORDINGS_FOLDER = 'recordings';

const point = { x: z.number(), y: z.number() };

const recordingSchema = z.object({
  id: z.uuid(),
  petId: z.string(),
  createdAt: z.iso.datetime(),
  timeline: z.object({
    captions: z.array(
      z.object({
        t: z.number(),
        endT: z.number(),
        posture: z.enum(POSTURES),
        personality: z.enum(PERSONALITIES),
        templateId: z.string(),
        text: z.string(),
        anchor: z.object(point),
      }),
    ),
    heads: z.array(z.object({ ...point, t: z.number(), radiusX: z.number(), radiusY: z.number() })),
  }),
});

/** Live footage that has not become a clip yet. It is kept until it does, or the user discards it. */
export type Recording = z.infer<typeof recordingSchema>;

export const recordings = createCollection<Recording>({
  name: 'recordings',
  version: 1,
  schema: recordingSchema,
});

/** Only the engine reads it, and that goes by the contents, so it needs no extension. */
export const footagePathOf = (id: string): string => `${RECORDINGS_FOLDER}/${id}`;

export function jobOf({ id, petId, timeline }: Recording): ExportJob {
  return { id, petId, timeline, source: 'live', openFootage: () => files.open(footagePathOf(id)) };
}

interface FinishedRecording {
  footage: LocalFile;
  /** Its clock starts at the footage's first frame. */
  timeline: Timeline;
  petId: string;
}

/** Takes over the camera's file, stores it, and opens the export. */
export async function handOverRecording({
  footage,
  timeline,
  petId,
}: FinishedRecording): Promise<void> {
  const recording = { id: randomUUID(), petId, timeline, createdAt: new Date().toISOString() };
  const job = jobOf(recording);
  try {
    await files.keep(footage, footagePathOf(recording.id));
    await recordings.put(recording.id, recording);
  } catch {
    // It will not outlast the screen, but it can be exported once the user has made room.
    job.openFootage = async () => footage;
  }
  openExport(job);
}

export async function discardRecording(id: string): Promise<void> {
  await files.remove(footagePathOf(id));
  await recordings.remove(id);
}
