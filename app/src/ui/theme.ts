import { palettes, wideFrom } from "@amrai/core/look";
import type { Colors } from "@amrai/core/look";
import { useSyncExternalStore } from "react";
import { AccessibilityInfo, Appearance, Platform, useWindowDimensions } from "react-native";
import { createStore } from "zustand";

export { palettes };
export type ColorName = keyof Colors;

// Nearly every view asks, so they share one listener where `useColorScheme` would add one each.
const darkness = createStore<boolean>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(colorScheme === "dark"));
  return Appearance.getColorScheme() === "dark";
});

export const useIsDark = (): boolean => useSyncExternalStore(darkness.subscribe, darkness.getState);

export const useColors = (): Colors => (useIsDark() ? palettes.dark : palettes.light);

// A phone answers a moment later, so it is asked at the start, before anything could move.
const stillness = createStore<boolean>((set) => {
  AccessibilityInfo.addEventListener("reduceMotionChanged", set);
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  return false;
});

export const prefersReducedMotion = stillness.getState;

/** What a pill or a notice means, as an ink and the ground that it is legible on. */
export const tones = {
  neutral: { ink: "muted", ground: "sunken" },
  success: { ink: "primary", ground: "primarySoft" },
  accent: { ink: "accent", ground: "accentSoft" },
  warning: { ink: "warning", ground: "warningSoft" },
  danger: { ink: "danger", ground: "dangerSoft" },
  info: { ink: "info", ground: "infoSoft" },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;
export type Tone = keyof typeof tones;

/** Steps on the 4-point grid. */
export const space = (steps: number): number => steps * 4;

export const gutter = space(5);
export const touchSize = 44;
export const radius = { small: 8, medium: 14, large: 20, round: 999 };
export const widths = { narrow: 480, readable: 720, wide: 1200, full: undefined };

export const shadows = {
  raised: "0 1px 2px rgba(30, 41, 33, 0.06), 0 4px 14px rgba(30, 41, 33, 0.08)",
  floating: "0 2px 6px rgba(0, 0, 0, 0.14), 0 10px 30px rgba(0, 0, 0, 0.16)",
};

// A browser draws text in its own face until ours arrives.
const face = (name: string) => (Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: face("Poppins_400Regular"),
  medium: face("Poppins_500Medium"),
  bold: face("Poppins_600SemiBold"),
};

/** Whether there is room for grids, dialogs and two panes. */
export const useIsWide = (): boolean => useWindowDimensions().width >= wideFrom;
