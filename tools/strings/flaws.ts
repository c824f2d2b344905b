type Messages = Record<string, { message?: string; translation?: string }>;

/** A feature's strings, by id: as its source has them, and as each .po file has. */
export interface Strings {
  name: string;
  source: Messages;
  locales: Record<string, Messages | null>;
}

const placeholdersOf = (text = ''): string =>
  [...new Set(text.match(/\{\w+(?=[,}])/g))].sort().join();

export function flawsOf(features: Strings[]): string[] {
  const flaws: string[] = [];
  // The catalogues are merged, so a string that two features share can have only one translation.
  const firstUses = new Map<string, { name: string; translation: string }>();

  for (const { name, source, locales } of features) {
    for (const [locale, translated] of Object.entries(locales)) {
      for (const [id, { message }] of Object.entries({ ...translated, ...source })) {
        const note = (flaw: string) => flaws.push(`${name}/${locale}: "${message}" ${flaw}`);
        const translation = translated?.[id]?.translation;
        const first = firstUses.get(locale + id);

        if (!source[id]) note('is no longer used');
        else if (!translation) note('has no translation');
        else if (placeholdersOf(translation) !== placeholdersOf(message))
          note('has other placeholders');
        else if (!first) firstUses.set(locale + id, { name, translation });
        else if (first.translation !== translation)
          note(`is translated otherwise in ${first.name}`);
      }
    }
  }
  return flaws;
}
