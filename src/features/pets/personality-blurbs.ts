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
