import { createCaptionDirector } from '@/pipeline/captions/director';
import { createVoice } from '@/pipeline/captions/voice';
import { createPetReader } from '@/pipeline/reader';
import type {
  CaptionEvent,
  Frequency,
  Locale,
  Personality,
  Sample,
  Size,
  Species,
} from '@/pipeline/types';
import type { ModelFrame, Models } from '@/pipeline/vision/models';

import { readTemplates } from '../captions/read-templates';

export interface Speaker {
  name: string;
  species: Species;
  personality: Personality;
  locale: Locale;
  frequency: Frequency;
}

export const DEFAULT_SPEAKER: Speaker = {
  name: 'Biscuit',
  species: 'dog',
  personality: 'sassy',
  locale: 'en',
  frequency: 'calm',
};

export interface Analysis {
  picture: Size;
  samples: Pick<Sample, 't' | 'pose' | 'posture'>[];
  captions: CaptionEvent[];
}

export async function analyzeFrames(
  models: Models,
  frames: AsyncIterable<ModelFrame>,
  { locale, frequency, ...pet }: Speaker = DEFAULT_SPEAKER,
): Promise<Analysis> {
  const reader = createPetReader(models);
  const voice = createVoice({ pet, locale, templates: readTemplates([locale, 'en']), seed: 1 });
  const director = createCaptionDirector({ voice, frequency });
  const analysis: Analysis = { picture: { width: 0, height: 0 }, samples: [], captions: [] };
  for await (const frame of frames) {
    const sample = await reader.read(frame);
    const caption = director.feed(sample, frame.picture);
    analysis.picture = frame.picture;
    analysis.samples.push({ t: sample.t, pose: sample.pose, posture: sample.posture });
    if (caption) analysis.captions.push(caption);
  }
  return analysis;
}
