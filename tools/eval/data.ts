import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { PostureClass, Species } from '@/pipeline/types';

const DATA = path.join(__dirname, '../../../shared/data');
const TRAINING = path.join(__dirname, '../../training');
const PHOTO_VALIDATION_SHARE = 0.1;
const CLIP_VALIDATION_SHARE = 0.3;
/** Validation has thousands of photos; this many of each table and species keeps a run short. */
const VALIDATION_PHOTOS_PER_KIND = 400;

export type Split = 'validation' | 'test';

export interface Segment {
  from: number;
  to: number;
  posture: PostureClass | 'absent';
  also?: PostureClass[];
}

export interface Clip {
  id: string;
  file: string;
  split: 'train' | 'test';
  group: string;
  species: Species | 'none';
  segments: Segment[];
}

export interface LabelledPet {
  species: Species;
  box: [x: number, y: number, w: number, h: number] | null;
  keypoints: Partial<Record<string, [x: number, y: number, visible: number]>> | null;
}

interface PhotoRow {
  photo: string;
  blob: string;
  file?: string;
  split: 'train' | 'test';
  width: number;
  height: number;
  pets?: LabelledPet[];
  species?: Species;
  posture?: PostureClass;
  also?: PostureClass[];
}

/** `species` is the largest pet's, and is missing from a pet-free photo. */
export type Photo = PhotoRow & { file: string };

function parseLines<Row>(lines: Buffer): Row[] {
  return lines
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as Row);
}

function hashOf(key: string): Buffer {
  return createHash('sha1').update(key).digest();
}

/** training/catalogue.py draws the same line. */
function inSplit(split: Split, row: { split: string }, key: string, share: number): boolean {
  return split === 'test'
    ? row.split === 'test'
    : row.split === 'train' && hashOf(key)[0] < 256 * share;
}

function readClips(index: string, directory: string): Clip[] {
  const rows = parseLines<Clip>(readFileSync(index));
  return rows.map((clip) => ({ ...clip, file: path.join(directory, `${clip.id}.mp4`) }));
}

/** The data's clips, and the extra training clips that `unpack_extra.py` has unpacked. */
export function allClips(): Clip[] {
  const clips = readClips(path.join(DATA, 'clips.jsonl'), path.join(DATA, 'clips'));
  const extraClips = readClips(
    path.join(TRAINING, 'labels/extra_clips.jsonl'),
    path.join(TRAINING, 'work/extra'),
  );
  return [...clips, ...extraClips.filter(({ file }) => existsSync(file))];
}

/** A pet with several clips would dominate the validation figures, so it is trained on. */
export function clipsOf(split: Split): Clip[] {
  return allClips()
    .filter((clip) => inSplit(split, clip, clip.group, CLIP_VALIDATION_SHARE))
    .filter((clip) => split === 'test' || clip.group === clip.id);
}

function largestPet(pets: LabelledPet[] = []): LabelledPet | undefined {
  const area = ({ box }: LabelledPet): number => (box ? box[2] * box[3] : 0);
  return [...pets].sort((a, b) => area(b) - area(a))[0];
}

/** The split's rows whose picture is at hand, beside the data or in the `unpacked` folder. */
export function photosOf(split: Split, unpacked: string): Photo[] {
  return ['postures', 'keypoints', 'boxes', 'pet-free'].flatMap((table) => {
    const photos = parseLines<PhotoRow>(
      gunzipSync(readFileSync(path.join(DATA, `photos/${table}.jsonl.gz`))),
    )
      .filter((row) => inSplit(split, row, row.photo, PHOTO_VALIDATION_SHARE))
      .map((row) => ({
        ...row,
        species: row.species ?? largestPet(row.pets)?.species,
        file: row.file
          ? path.join(DATA, 'photos', row.file)
          : path.join(unpacked, `${row.blob}.jpg`),
      }))
      .filter(({ file }) => existsSync(file));
    if (split === 'test') return photos;
    photos.sort((a, b) => hashOf(a.photo).compare(hashOf(b.photo)));
    return ['cat', 'dog', undefined].flatMap((kind) =>
      photos.filter(({ species }) => species === kind).slice(0, VALIDATION_PHOTOS_PER_KIND),
    );
  });
}
