import type { Glyph } from "./icon";

export interface Choice<T> {
  value: T;
  label: string;
  hint?: string;
  icon?: Glyph;
  count?: number;
  disabled?: boolean;
}

export interface ChoicesProps<T, Chosen = T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<T>[];
  value: NoInfer<Chosen> | null | undefined;
  onChange: (value: NoInfer<Chosen>) => void;
}

/** Choices from a table of names, in its order. */
export const choicesOf = <T extends string>(labels: Record<T, string>): Choice<T>[] =>
  (Object.keys(labels) as T[]).map((value) => ({ value, label: labels[value] }));
