import { getLocales } from "expo-localization";

/** The codes of the languages that the device is set to, the most wanted first. */
export const deviceLanguages = (): (string | null)[] =>
  getLocales().map(({ languageCode }) => languageCode);

/** A phone's screen reader tells a language by its script. */
export const declareLanguage: (tag: string) => void = () => undefined;
