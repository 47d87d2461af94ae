import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

const key = "amrai.drafts";

/** What people have typed and not yet sent, kept across Back and reloads until they sign out. */
const useDrafts = create((): Record<string, unknown> => ({}));

export async function restoreDrafts(): Promise<void> {
  const saved = await AsyncStorage.getItem(key);
  if (saved) useDrafts.setState(JSON.parse(saved) as Record<string, unknown>);
}

export const keepDraftsSaved = (): (() => void) => useDrafts.subscribe(() => void saveDrafts());

/** Every change is saved by itself. Await this where the saving must be over first. */
export const saveDrafts = (): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(useDrafts.getState())).catch(console.warn);

export const forgetDrafts = (): void => useDrafts.setState({}, true);

export const readDraft = (name: string): unknown => useDrafts.getState()[name];

export const writeDraft = (name: string, value: unknown): void =>
  useDrafts.setState({ [name]: value });

/** Like `useState`, but kept as a draft. Setting `undefined` discards it. */
export function useDraft<T>(name: string, initial: T): [T, (value: T | undefined) => void] {
  const saved = useDrafts((drafts) => drafts[name]) as T | undefined;
  return [saved ?? initial, (value) => writeDraft(name, value)];
}
