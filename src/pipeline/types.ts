export const SPECIES = ['cat', 'dog'] as const;
export type Species = (typeof SPECIES)[number];

export const PERSONALITIES = ['sassy', 'shy', 'dramatic', 'lazy', 'curious', 'grumpy'] as const;
export type Personality = (typeof PERSONALITIES)[number];

/** In the order of the posture model's output. */
export const POSTURES = [
  'sitting',
  'lying',
  'standing',
  'stretching',
  'crouching',
  'head_tilt',
  'getting_up',
  'walking',
  'unknown',
] as const;
export type PostureClass = (typeof POSTURES)[number];

export const LOCALES = ['en', 'es', 'de', 'fr', 'pt', 'ja'] as const;
export type Locale = (typeof LOCALES)[number];

export const FREQUENCIES = ['calm', 'chatty'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** A pose, or a posture, counts only from this confidence up. */
export const MIN_CONFIDENCE = 0.6;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export interface Box extends Point {
  w: number;
  h: number;
}

/** In the order of the keypoint model's output. Left and right are the animal's. */
export const KEYPOINT_NAMES = [
  'nose',
  'left_eye',
  'right_eye',
  'left_ear_base',
  'right_ear_base',
  'throat',
  'withers',
  'tail_base',
  'left_front_upper',
  'left_front_middle',
  'left_front_paw',
  'right_front_upper',
  'right_front_middle',
  'right_front_paw',
  'left_back_upper',
  'left_back_middle',
  'left_back_paw',
  'right_back_upper',
  'right_back_middle',
  'right_back_paw',
] as const;
export type KeypointName = (typeof KEYPOINT_NAMES)[number];

export interface Keypoint extends Point {
  name: KeypointName;
  score: number;
}

/** Coordinates are in picture space: 0 to 1 across the upright picture's width and height. */
export interface PoseFrame {
  t: number;
  species: Species;
  confidence: number;
  bbox: Box;
  keypoints: Keypoint[];
}

/** What the pipeline read in the frame at `t` ms. */
export interface Sample {
  t: number;
  pose: PoseFrame | null;
  /** The settled posture: null until one has settled, and once the pet is lost. */
  posture: PostureClass | null;
  /** The classifier's present probability for `posture`. */
  postureConfidence: number;
}

/** An ellipse around the head, in picture space. Its centre is a caption's anchor. */
export interface Head extends Point {
  radiusX: number;
  radiusY: number;
}

export interface CaptionTemplate {
  id: string;
  posture: PostureClass;
  personality: Personality;
  species: Species | 'any';
  locale: Locale;
  text: string;
}

export interface CaptionEvent {
  t: number;
  posture: PostureClass;
  templateId: string;
  text: string;
  anchor: Point;
}

/** A caption as it was shown: from `t` until it starts to fade at `endT`, in one personality's bubble. */
export interface ShownCaption extends CaptionEvent {
  endT: number;
  personality: Personality;
}

/** All that is needed to draw a video's bubbles at any time. Both lists are ordered by `t`. */
export interface Timeline {
  captions: ShownCaption[];
  heads: (Head & { t: number })[];
}
