import { jaModel, Parser } from 'budoux';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const japanese = new Parser(jaModel);

export const JAPANESE = /[\u3000-\u30ff\u3400-\u9fff\uff01-\uff9f]/;
const NEVER_STARTS_A_LINE =
  /^[\s.,:;!?…’”»)、。，：！？）」』・ー〜～ぁぃぅぇぉっゃゅょァィゥェォッャュョ々]/;
const NEVER_ENDS_A_LINE = /[\u00a0¡¿«„(（「『]$/;

/** Costs are in squared ems, as is a line's own, which is what makes lines come out even. */
const COST_OF_A_LINE = 60;
/** A break that falls where the speaker pauses leaves the punchline on a line of its own. */
const COST_OF_BREAKING_AFTER: [RegExp, number][] = [
  [/[.!?…:。！？][”“»」]? *$/, 0],
  [/[,;、] *$/, 12],
  [/-$/, 50],
];
const COST_OF_BREAKING_A_CLAUSE = 30;
const COST_OF_BREAKING_A_WORD = 100;

/** Words with the spaces after them; in Japanese, which has no spaces, phrases. */
export function wordsOf(text: string): string[] {
  const words = text.match(/[^ -]*-+ *|[^ -]+ *| +/g) ?? [];
  return withPunctuation(words.flatMap((word) => (JAPANESE.test(word) ? phrasesOf(word) : word)));
}

/** The evenest lines no wider than `maxEms`. A word is split only if no line could hold it. */
export function breakLines(
  text: string,
  emsOf: (text: string) => number,
  maxEms: number,
): string[] {
  const spaceEms = emsOf('a a') - emsOf('aa');
  const fitted = (part: string) =>
    emsOf(part.trimEnd()) <= maxEms ? [part] : [...splitGraphemes(part)];
  const pieces = wordsOf(text).flatMap((word) => {
    // Even punctuation is split when a run of it is longer than a line.
    const parts = withPunctuation(fitted(word)).flatMap(fitted);
    return parts.map((part, index) => ({
      text: part,
      ems: emsOf(part.trimEnd()),
      spaceEms: (part.length - part.trimEnd().length) * spaceEms,
      breakCost: index < parts.length - 1 ? COST_OF_BREAKING_A_WORD : breakCostAfter(word),
    }));
  });

  // best[n] is the cheapest way to set the first n pieces.
  const best = [{ cost: 0, lines: [] as string[] }];
  pieces.forEach((last, end) => {
    best.push({ cost: Infinity, lines: [] });
    let line = '';
    let ems = -last.spaceEms;
    for (let start = end; start >= 0; start--) {
      line = pieces[start].text + line;
      ems += pieces[start].ems + pieces[start].spaceEms;
      if (ems > maxEms && start < end) break;
      const cost = best[start].cost + COST_OF_A_LINE + ems ** 2 + last.breakCost;
      if (cost < best[end + 1].cost) {
        best[end + 1] = { cost, lines: [...best[start].lines, line.trimEnd()] };
      }
    }
  });
  return best[pieces.length].lines;
}

/** BudouX finds the phrases, but at times runs on past the end of a sentence. */
function phrasesOf(text: string): string[] {
  return japanese.parse(text).flatMap((phrase) => phrase.split(/([、。！？…]+)/).filter(Boolean));
}

function breakCostAfter(word: string): number {
  const pause = COST_OF_BREAKING_AFTER.find(([ending]) => ending.test(word));
  return pause ? pause[1] : COST_OF_BREAKING_A_CLAUSE;
}

/** Joins the parts that punctuation or a small kana ties together. */
function withPunctuation(parts: string[]): string[] {
  const joined: string[] = [];
  for (const part of parts) {
    const last = joined.length - 1;
    const isTied =
      last >= 0 && (NEVER_STARTS_A_LINE.test(part) || NEVER_ENDS_A_LINE.test(joined[last]));
    if (isTied) joined[last] += part;
    else joined.push(part);
  }
  return joined;
}
