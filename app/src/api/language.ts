import { languages, languageTag, setLanguage } from "@amrai/core/language";
import type { Language } from "@amrai/core/language";
import { addCatalogues } from "@amrai/core/translate";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { declareLanguage, deviceLanguages } from "../device/language";

interface Choice {
  language: Language;
  /** It was made on this device, and no account has heard of it yet. */
  isUnsent: boolean;
}

export const languageSavedAs = "amrai.language";

/** On the web each is a script of its own, which only its readers fetch. */
const words = { hi: () => import("@amrai/core/translations/hi/app-words") };

export const useLanguageChoice = create<Choice>(() => ({ language: "en", isUnsent: false }));

/** Screens are drawn again when it changes. Only what is memoised has to ask for it. */
export const useLanguage = (): Language => useLanguageChoice(({ language }) => language);

/** The language that was last chosen, or else the device's. */
export async function restoreLanguage(): Promise<void> {
  const saved = await AsyncStorage.getItem(languageSavedAs);
  const language = deviceLanguages().find(isKnownLanguage) ?? "en";
  await switchTo(saved ? (JSON.parse(saved) as Choice) : { language, isUnsent: false });
}

/** Fails, and changes nothing, if the language's words can't be fetched. */
export async function chooseLanguage(choice: Choice): Promise<void> {
  await switchTo(choice);
  await AsyncStorage.setItem(languageSavedAs, JSON.stringify(useLanguageChoice.getState()));
}

/** A newer server may know a language that this app doesn't. */
export const isKnownLanguage = (code: unknown): code is Language =>
  languages.some((ours) => ours === code);

/** A choice whose words are still being fetched gives way to any made after it. */
let latest: Choice | undefined;

async function switchTo(choice: Choice) {
  latest = choice;
  const { language } = choice;
  if (language !== "en") addCatalogues(language, (await words[language]()).catalogues);
  if (latest !== choice) return;
  setLanguage(language);
  declareLanguage(languageTag(language));
  useLanguageChoice.setState(choice);
}
