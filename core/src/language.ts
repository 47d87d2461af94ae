/** Each language by its own name for itself. The source is written in the first. */
// Not translated: people look for their language in its own script.
export const languageNames = { en: "English", hi: "हिन्दी" } as const;

export type Language = keyof typeof languageNames;

export const languages = Object.keys(languageNames) as Language[];

/** Knows who is reading. The app has one reader, and the server has one for each request. */
interface LanguageScope {
  current: () => Language;
  run: <T>(language: Language, work: () => T) => T;
}

let shown: Language = "en";

let scope: LanguageScope = {
  current: () => shown,
  run(language, work) {
    const before = shown;
    shown = language;
    try {
      return work();
    } finally {
      shown = before;
    }
  },
};

export const currentLanguage = (): Language => scope.current();

/** Words something for another reader. Only on the server does that last beyond an `await`. */
export const inLanguage = <T>(language: Language | null | undefined, work: () => T): T =>
  scope.run(language ?? "en", work);

/** For the app. */
export function setLanguage(language: Language): void {
  shown = language;
}

/** For the server. */
export function setLanguageScope(own: LanguageScope): void {
  scope = own;
}

/** For `<html lang>`. */
export const languageTag = (language: Language): string => `${language}-IN`;
