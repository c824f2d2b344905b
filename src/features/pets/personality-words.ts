import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Personality } from '@/pipeline/types';

export const PERSONALITY_BLURBS: Record<Personality, MessageDescriptor> = {
  sassy: msg`Runs the house. You just work here.`,
  shy: msg`Big heart, tiny voice.`,
  dramatic: msg`Every late dinner is a tragedy in five acts.`,
  lazy: msg`Has big plans, right after this nap.`,
  curious: msg`Has a few questions. About everything.`,
  grumpy: msg`Loves you, and will deny it.`,
};

/** What a pet says on the home screen while it waits to go on. */
export const GREETINGS: Record<Personality, MessageDescriptor> = {
  sassy: msg`Get my good side. That's all of them.`,
  shy: msg`Oh… is that thing on?`,
  dramatic: msg`Quick, the camera! I feel a scene coming on!`,
  lazy: msg`Wake me when we're rolling.`,
  curious: msg`Ooh, what does the yellow button do?`,
  grumpy: msg`One take. No autographs.`,
};
