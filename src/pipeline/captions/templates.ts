import {
  PERSONALITIES,
  POSTURES,
  SPECIES,
  type CaptionTemplate,
  type Locale,
  type Personality,
  type PostureClass,
} from '../types';

export const FALLBACK_LOCALE: Locale = 'en';

type LinesByNumber = Record<string, string>;

/** The shape of `assets/captions/<locale>.json`. */
export type CaptionFile = Record<
  PostureClass,
  Record<Personality, Record<CaptionTemplate['species'], LinesByNumber>>
>;

export function templatesOf(locale: Locale, file: CaptionFile): CaptionTemplate[] {
  return POSTURES.flatMap((posture) =>
    PERSONALITIES.flatMap((personality) =>
      ([...SPECIES, 'any'] as const).flatMap((species) =>
        Object.entries(file[posture][personality][species]).map(([number, text]) => ({
          id: [locale, posture, personality, species, number].join('.'),
          posture,
          personality,
          species,
          locale,
          text,
        })),
      ),
    ),
  );
}
