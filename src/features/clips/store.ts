import { useMemo } from 'react';
import * as z from 'zod/mini';

import { files } from '@/platform/files';
import { createCollection } from '@/platform/storage/collection';

const clipSchema = z.object({
  id: z.string(),
  /** Outlives the pet. A clip whose id matches no pet shows as "Unknown pet". */
  petId: z.string(),
  source: z.enum(['live', 'album']),
  /** Both paths are relative to the document directory. */
  fileUri: z.string().check(z.regex(/^clips\/[\w-]+\.mp4$/)),
  thumbnailUri: z.string().check(z.regex(/^clips\/[\w-]+\.jpg$/)),
  durationMs: z.number().check(z.nonnegative()),
  createdAt: z.iso.datetime(),
  /** The caption that the thumbnail shows, and where its square crop lies, from 0 to 1. */
  cover: z.optional(z.object({ text: z.string(), x: z.number(), y: z.number() })),
});

export type Clip = z.infer<typeof clipSchema>;

export const clips = createCollection<Clip>({ name: 'clips', version: 1, schema: clipSchema });

export const getClips = (): Clip[] => Object.values(clips.useStore.getState().records);

/** Newest first. */
export function useClips(): Clip[] {
  const records = clips.useStore((state) => state.records);
  return useMemo(
    () => Object.values(records).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [records],
  );
}

export function useClip(id: string): Clip | undefined {
  return clips.useStore(({ records }) => (Object.hasOwn(records, id) ? records[id] : undefined));
}

export function useClipCount(petId: string): number {
  return clips.useStore(
    ({ records }) => Object.values(records).filter((clip) => clip.petId === petId).length,
  );
}

/** The files go first: a video left without its record would be taken for lost, and recovered. */
export async function deleteClip(clip: Clip): Promise<void> {
  await files.remove(clip.fileUri);
  await files.remove(clip.thumbnailUri);
  if (!(await clips.remove(clip.id))) throw new Error('The clip’s record could not be removed');
}

export async function deleteClipsOfPet(petId: string): Promise<void> {
  await clips.ready;
  for (const clip of getClips()) if (clip.petId === petId) await deleteClip(clip);
}
