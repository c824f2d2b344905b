let locales: { languageTag: string; languageCode: string; regionCode: string | null }[];

/** Sets the device's preferred languages, most wanted first. */
export function setDeviceLanguages(...tags: string[]) {
  locales = tags.map((languageTag) => {
    const { language, region } = new Intl.Locale(languageTag);
    return { languageTag, languageCode: language, regionCode: region ?? null };
  });
}
setDeviceLanguages('en-US');

export const getLocales = () => locales;
export const useLocales = getLocales;
