/** The app names its version in this header of each request. */
export const appVersionHeader = "x-app-version";

export const versionPattern = /^\d{1,5}\.\d{1,5}\.\d{1,5}$/;

export function isOlder(version: string, than: string): boolean {
  const rank = (text: string) => text.split(".").reduce((sum, part) => sum * 1e5 + Number(part), 0);
  return rank(version) < rank(than);
}
