import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Locale, Personality, PostureClass, Species } from '@/pipeline/types';

export const SPECIES_LABELS: Record<Species, MessageDescriptor> = { cat: msg`Cat`, dog: msg`Dog` };

export const PERSONALITY_LABELS: Record<Personality, MessageDescriptor> = {
  sassy: msg`Sassy`,
  shy: msg`Shy`,
  dramatic: msg`Dramatic`,
  lazy: msg`Lazy`,
  curious: msg`Curious`,
  grumpy: msg`Grumpy`,
};

export const POSTURE_LABELS: Record<PostureClass, MessageDescriptor> = {
  sitting: msg`Sitting`,
  lying: msg`Lying down`,
  standing: msg`Standing`,
  stretching: msg`Stretching`,
  crouching: msg`Crouching`,
  head_tilt: msg`Head tilt`,
  getting_up: msg`Getting up`,
  walking: msg`Walking`,
  unknown: msg`Hard to read`,
};

/** Each language in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  pt: 'Português',
  ja: '日本語',
};
