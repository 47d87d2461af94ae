import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { outlastsSignOut } from "../../api/saved-session";

/** Each is saved by itself, so that one browser tab never writes over another's. */
const prefix = "amrai.draft:";

/** What people have typed and not yet sent, kept across Back and reloads until they sign out. */
const useDrafts = create((): Record<string, unknown> => ({}));

export async function restoreDrafts(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  for (const [key, saved] of await AsyncStorage.multiGet(keys)) {
    if (saved) writeDraft(key.slice(prefix.length), JSON.parse(saved));
  }
}

let lastSave = Promise.resolve();

export const keepDraftsSaved = (): (() => void) =>
  useDrafts.subscribe((drafts, before) => {
    for (const name of Object.keys({ ...before, ...drafts })) {
      if (drafts[name] !== before[name]) lastSave = save(name, drafts[name]).catch(console.warn);
    }
  });

const save = (name: string, draft: unknown) =>
  draft === undefined
    ? AsyncStorage.removeItem(prefix + name)
    : AsyncStorage.setItem(prefix + name, JSON.stringify(draft));

/** Resolves once the draft last written is on the device. */
export const draftSaved = (): Promise<void> => lastSave;

export function forgetDrafts(): void {
  const kept = Object.entries(useDrafts.getState()).filter(([name]) =>
    outlastsSignOut(prefix + name),
  );
  useDrafts.setState(Object.fromEntries(kept), true);
}

export const readDraft = (name: string): unknown => useDrafts.getState()[name];

export const writeDraft = (name: string, value: unknown): void =>
  useDrafts.setState({ [name]: value });

const under = (start: string) => (drafts: Record<string, unknown>) =>
  Object.entries(drafts).flatMap(([name, draft]) =>
    draft && name.startsWith(start) ? [draft] : [],
  );

/** Every draft whose name has this start. */
export const draftsUnder = (start: string): unknown[] => under(start)(useDrafts.getState());

export const useDraftsUnder = (start: string): unknown[] => useDrafts(useShallow(under(start)));

export function useHasDraft(): (name: string) => boolean {
  const names = useDrafts(
    useShallow((drafts) => Object.keys(drafts).filter((name) => drafts[name] !== undefined)),
  );
  return (name) => names.includes(name);
}

/** Like `useState`, but kept as a draft. Setting `undefined` discards it. */
export function useDraft<T>(name: string, initial: T): [T, (value: T | undefined) => void] {
  const saved = useDrafts((drafts) => drafts[name]) as T | undefined;
  return [saved ?? initial, (value) => writeDraft(name, value)];
}
