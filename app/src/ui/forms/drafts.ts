import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** What people have typed and not yet sent, kept across Back and reloads until they sign out. */
const useDrafts = create(
  persist((): Record<string, unknown> => ({}), {
    name: "amrai.drafts",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const restoreDrafts = async (): Promise<void> => useDrafts.persist.rehydrate();

export const forgetDrafts = (): void => void useDrafts.setState({}, true);

export const readDraft = (name: string): unknown => useDrafts.getState()[name];

export const writeDraft = (name: string, value: unknown): void =>
  void useDrafts.setState({ [name]: value });

/** Like `useState`, but kept as a draft. Setting `undefined` discards it. */
export function useDraft<T>(name: string, initial: T): [T, (value: T | undefined) => void] {
  const saved = useDrafts((drafts) => drafts[name]) as T | undefined;
  return [saved ?? initial, (value) => writeDraft(name, value)];
}
