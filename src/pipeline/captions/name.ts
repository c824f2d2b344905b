export const NAME_PLACEHOLDER = '{name}';

const SENTENCE_START = /(^|[.!?…。！？]\s*)[¡¿]?$/;
const SENTENCE_END = /^\s?[.!?…。！？]+\s*/;
const OPENING_MARK = /[¡¿]$/;
const PAUSE_AFTER = /^\s?[,:、：]\s*/;
const COMMA_BEFORE = /[,、]\s*$/;

/** Not `replace`, which would read a name such as `$&` as a pattern. */
export function fillName(text: string, name: string): string {
  return text.split(NAME_PLACEHOLDER).join(name);
}

/** Takes the name out with the punctuation that set it off. docs/captions.md lists its places. */
export function dropName(text: string): string {
  if (!text.includes(NAME_PLACEHOLDER)) return text;
  const [before, after] = text.split(NAME_PLACEHOLDER);

  if (!SENTENCE_START.test(before)) {
    return before.replace(COMMA_BEFORE, '') + after.replace(/^,/, '');
  }
  if (SENTENCE_END.test(after)) {
    return (before.replace(OPENING_MARK, '') + capitalise(after.replace(SENTENCE_END, ''))).trim();
  }
  return before + capitalise(after.replace(PAUSE_AFTER, ''));
}

function capitalise(text: string): string {
  return text.replace(/^[\s¡¿«“„…]*./, (opening) => opening.toUpperCase());
}
