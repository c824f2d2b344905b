import type { Locale, Species } from '@/pipeline/types';

import { CAT_BREEDS } from './cat-breeds';
import { DOG_BREEDS } from './dog-breeds';

/** A table's columns. An empty one is as in English, and a last one holds nicknames and readings. */
const COLUMNS: Locale[] = ['en', 'ja', 'es', 'de', 'fr', 'pt'];
const ENGLISH = COLUMNS.indexOf('en');
const NICKNAMES = COLUMNS.length;

const HIRAGANA_TO_KATAKANA = 0x60;

/** Drops what a search ignores: case, accents, width, spaces, punctuation and the kind of kana. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\s.'’()・ー-]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA));
}

function breedsIn(table: string) {
  return table
    .trim()
    .split('\n')
    .map((row) => ({ names: row.split('|'), keys: fold(row).split('|') }));
}

const BREEDS = { cat: breedsIn(CAT_BREEDS), dog: breedsIn(DOG_BREEDS) };

/**
 * The names, in `locale`, of the breeds that match in that language, in English or by a nickname.
 * Those that start with the query come first. With no query it lists them all, "Mixed" first.
 */
export function searchBreeds(species: Species, locale: Locale, query: string): string[] {
  const wanted = fold(query);
  const local = COLUMNS.indexOf(locale);
  const [mixed] = BREEDS[species];
  const collator = new Intl.Collator(locale);
  return BREEDS[species]
    .filter(({ keys }) =>
      [local, ENGLISH, NICKNAMES].some((column) => keys[column]?.includes(wanted)),
    )
    .map((breed) => {
      const column = breed.names[local] ? local : ENGLISH;
      const key = breed.keys[column];
      const merits = [key.startsWith(wanted), key.includes(wanted), breed === mixed];
      return { name: breed.names[column], merit: merits.filter(Boolean).length };
    })
    .sort((a, b) => b.merit - a.merit || collator.compare(a.name, b.name))
    .map(({ name }) => name);
}

export function isListedBreed(species: Species, name: string): boolean {
  const wanted = fold(name);
  return wanted !== '' && BREEDS[species].some(({ keys }) => keys.includes(wanted));
}
