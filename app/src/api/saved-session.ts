import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TokenStore } from "../device/services";
import { languageSavedAs } from "./language";
import { useSession } from "./session";
import type { SessionState } from "./session";

const key = "amrai.session";

/**
 * Whether something saved belongs to the device, and so stays when an account signs out: its
 * language, and the key by which the server knows it when it signs in or answers a shared link.
 */
export const outlastsSignOut = (savedAs: string): boolean =>
  ["amrai.draft:friend", languageSavedAs].includes(savedAs);

/** Restores the last session without asking the server, so that the app opens with no signal. */
export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  const [token, saved] = await Promise.all([tokenStore.read(), readSaved()]);
  if (token && saved) useSession.setState({ ...saved, token });
}

/** Someone else has signed in on another browser tab, and what is saved is now theirs. */
export async function isAnotherAccountSaved({ user }: SessionState): Promise<boolean> {
  const saved = await readSaved();
  return saved !== null && saved.user?.id !== user?.id;
}

const readSaved = async () =>
  JSON.parse((await AsyncStorage.getItem(key)) ?? "null") as Omit<SessionState, "token"> | null;

export function keepSessionSaved(tokenStore: TokenStore): () => void {
  async function save({ token, wasRefused, ...rest }: SessionState, before: SessionState) {
    if (before.user && (await isAnotherAccountSaved(before))) return;
    // The same person may have signed in again on another tab.
    if (wasRefused && !token && (await tokenStore.read()) !== before.token) return;
    if (token) {
      await AsyncStorage.setItem(key, JSON.stringify(rest));
      if (token !== before.token) await tokenStore.write(token);
    } else if (before.token) {
      const saved = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(saved.filter((name) => !outlastsSignOut(name)));
      await tokenStore.clear();
    }
  }
  // One at a time, so that a quick sign-out cannot be overtaken by the sign-in before it.
  let saving = Promise.resolve();
  return useSession.subscribe((now, before) => {
    saving = saving.then(() => save(now, before)).catch(console.warn);
  });
}
