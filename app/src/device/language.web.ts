export const deviceLanguages = (): string[] =>
  navigator.languages.map((tag) => tag.replace(/-.*/, ""));

export function declareLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
