import { judgedSamples, tallyClip, tallyTracking } from './clip-figures';
import type { Mistake } from './contact-sheet';
import { clipsOf, photosOf, type Split } from './data';
import { HARDSHIPS, STILL_PET } from './hardships';
import {
  headSteps,
  lastOf,
  suitsPhoto,
  tallyKeypoints,
  tallyPosture,
  tallyPresence,
} from './photo-figures';
import { readPosture } from './readings';
import { confusionOf, meanOf, Tally } from './tally';
import type { Workers } from './workers';

export interface EvalOptions {
  split: Split;
  photos: string;
}

/** Prints its figures and returns its mistakes, the worst first. */
type Part = (workers: Workers, options: EvalOptions) => Promise<Mistake[]>;

const STILL_PETS = 60;

const clips: Part = async (workers, { split }) => {
  const tally = new Tally();
  const results = await Promise.all(
    clipsOf(split).map(async (clip) => {
      const analysis = await workers.analyze(clip.file);
      tallyClip(tally, clip, analysis);
      const judged = judgedSamples(clip, analysis);
      return { clip, judged, wrong: judged.filter(({ right }) => !right) };
    }),
  );
  console.table(tally.table());
  console.log('Samples in clips, by label (rows) and settled posture (columns):');
  console.table(
    confusionOf(
      results.flatMap(({ judged }) => judged).map((sample) => [sample.label, readPosture(sample)]),
    ),
  );
  return results
    .filter(({ wrong }) => wrong.length > 0)
    .sort((a, b) => b.wrong.length / b.judged.length - a.wrong.length / a.judged.length)
    .map(({ clip, wrong }) => {
      const reading = wrong[wrong.length >> 1];
      return { name: clip.id, file: clip.file, label: reading.label, reading };
    });
};

const photos: Part = async (workers, options) => {
  const tally = new Tally();
  const rows = photosOf(options.split, options.photos);
  const pictures = new Map(rows.map((photo) => [photo.file, photo]));
  const analyses = Object.fromEntries(
    await Promise.all(
      [...pictures.keys()].map(async (file) => [file, await workers.analyze(file)] as const),
    ),
  );
  for (const photo of pictures.values()) tallyPresence(tally, photo, analyses[photo.file]);
  for (const photo of rows) {
    tallyPosture(tally, photo, analyses[photo.file]);
    tallyKeypoints(tally, photo, analyses[photo.file]);
  }
  const posed = rows.flatMap((photo) =>
    photo.posture
      ? { ...photo, name: photo.photo, label: photo.posture, reading: lastOf(analyses[photo.file]) }
      : [],
  );
  console.table(tally.table());
  console.log('Photos, by label (rows) and settled posture (columns):');
  console.table(confusionOf(posed.map(({ label, reading }) => [label, readPosture(reading)])));
  return posed.filter(
    (photo) => photo.label !== 'unknown' && !suitsPhoto(photo, readPosture(photo.reading)),
  );
};

const hardships: Part = async (workers, { split }) => {
  const tally = new Tally();
  await Promise.all(
    clipsOf(split).flatMap((clip) =>
      Object.entries(HARDSHIPS).map(async ([name, options]) =>
        tallyTracking(tally, clip, await workers.analyze(clip.file, options), name),
      ),
    ),
  );
  console.table(tally.table());
  return [];
};

const jitter: Part = async (workers, options) => {
  const posed = photosOf(options.split, options.photos).filter(({ posture }) => posture);
  const chosen = posed.filter((_, index) => index % Math.ceil(posed.length / STILL_PETS) === 0);
  const analyses = await Promise.all(chosen.map(({ file }) => workers.analyze(file, STILL_PET)));
  const step = meanOf(analyses.flatMap(headSteps)).toFixed(2);
  console.log(
    `Jitter: a still pet's head moves ${step} px of 640 a sample (${chosen.length} photos with noise)`,
  );
  return [];
};

export const PARTS = { clips, photos, hardships, jitter };
