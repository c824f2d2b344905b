import { readFileSync } from 'node:fs';
import path from 'node:path';

import { FRESH_MEMORY } from '@/pipeline/captions/deck';
import { dropName, fillName, NAME_PLACEHOLDER } from '@/pipeline/captions/name';
import { createVoice } from '@/pipeline/captions/voice';
import { LOCALES, PERSONALITIES, POSTURES, SPECIES, type Locale } from '@/pipeline/types';
import { readTemplates } from '@tools/captions/read-templates';

/** The places that docs/captions.md allows. */
const NAME_PLACES = [
  /(^|[.!?…] |[。！？…])[¡¿]?\{name\}\u00a0?[,:、：.!?…。！？]/,
  /(, |、)\{name\}\u00a0?[,、.!?…:。！？：]/,
  /(わたくし|名探偵|こちら)\{name\}/,
];
const UNTIDY =
  /^[\s,.:;!?、。！？：]|^[¡¿«“„]*\p{Ll}|[\s,、:]$|\s\s|[,、][,.!?…、。！？]| [,.!?:;]|[{}'"]|\.\.|\p{Emoji_Presentation}/u;
/** Of the runs of letters in two lines, the share that they may have in common. */
const MAX_LIKENESS = 0.6;

function bannedIn(locale: Locale) {
  const file = path.join(__dirname, `banned-words/${locale}.json`);
  const entries: string[] = JSON.parse(readFileSync(file, 'utf8'));
  const any = entries
    .map((entry) => entry.replaceAll('.', '\\.').replaceAll('*', '\\p{L}*'))
    .join('|');
  return new RegExp(locale === 'ja' ? any : `(?<!\\p{L})(${any})(?!\\p{L})`, 'u');
}

function runsOf(text: string, length: number) {
  const letters = dropName(text).toLowerCase().replace(/\P{L}/gu, '');
  return new Set([...letters].map((_, start) => letters.slice(start, start + length)));
}

describe.each(LOCALES)('the %s lines', (locale) => {
  const templates = readTemplates([locale]);
  const named = templates.filter(({ text }) => text.includes(NAME_PLACEHOLDER));
  const those = (isWrong: (text: string) => boolean, among = templates) =>
    among.filter(({ text }) => isWrong(text)).map(({ id, text }) => `${id}: ${text}`);

  test('are enough for every posture, personality and species', () => {
    const short = POSTURES.flatMap((posture) =>
      PERSONALITIES.flatMap((personality) =>
        Object.entries({ cat: 3, dog: 3, any: 4 }).flatMap(([species, least]) => {
          const group = `${locale}.${posture}.${personality}.${species}.`;
          const count = templates.filter(({ id }) => id.startsWith(group)).length;
          return count < least * (['sitting', 'lying'].includes(posture) ? 2 : 1) ? group : [];
        }),
      ),
    );
    expect(short).toEqual([]);
  });

  test('can be read in two seconds', () => {
    expect(those((text) => fillName(text, '').length > (locale === 'ja' ? 28 : 60))).toEqual([]);
  });

  test('are all different, by more than a word', () => {
    const runs = templates.map(({ text }) => runsOf(text, locale === 'ja' ? 2 : 3));
    const twins = runs.flatMap((set, index) => {
      const own = [...set];
      return runs.slice(0, index).flatMap((other, earlier) => {
        const shared = own.filter((run) => other.has(run)).length;
        const likeness = shared / (own.length + other.size - shared);
        return likeness > MAX_LIKENESS
          ? `${templates[earlier].text} | ${templates[index].text}`
          : [];
      });
    });
    expect(twins).toEqual([]);
  });

  test('carry the name about a quarter of the time, once, where it can be dropped', () => {
    expect(named.length / templates.length).toBeCloseTo(0.25, 1);
    expect(those((text) => text.split(NAME_PLACEHOLDER).length > 2)).toEqual([]);
    expect(those((text) => !NAME_PLACES.some((place) => place.test(text)), named)).toEqual([]);
  });

  test('are capitalised and cleanly punctuated, with the name and without', () => {
    expect(
      those((text) => UNTIDY.test(dropName(text)) || UNTIDY.test(fillName(text, 'Rex'))),
    ).toEqual([]);
  });

  test('keep the copy rule', () => {
    const banned = bannedIn(locale);
    const aboutTheVet = {
      en: 'the vet',
      es: 'el veterinario',
      de: 'zum tierarzt',
      fr: 'le vétérinaire',
      pt: 'o veterinário',
      ja: '獣医さん',
    };
    expect(aboutTheVet[locale]).toMatch(banned);
    expect(those((text) => banned.test(text.toLowerCase()))).toEqual([]);
  });

  test('give 20 visits to a lying pet, with restarts between, 20 different lines', () => {
    for (const personality of PERSONALITIES) {
      for (const species of SPECIES) {
        const pet = { name: 'Miso', species, personality };
        let stored = JSON.stringify({ current: FRESH_MEMORY });
        const heard = Array.from({ length: 20 }, (_, seed) => {
          const memory = JSON.parse(stored);
          const { text } = createVoice({ pet, locale, templates, seed, memory }).say(
            'lying',
            species,
          );
          stored = JSON.stringify(memory);
          return text;
        });
        expect([personality, species, new Set(heard).size]).toEqual([personality, species, 20]);
      }
    }
  });
});
