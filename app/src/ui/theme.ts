import { useSyncExternalStore } from "react";
import { Appearance, Platform, useWindowDimensions } from "react-native";
import { createStore } from "zustand";

const light = {
  background: "#FAF6EF",
  surface: "#FFFFFF",
  sunken: "#F1EBDF",
  raised: "#FFFFFF",
  border: "#E6DECF",
  outline: "#8C8674",
  text: "#1E2921",
  muted: "#5C645A",
  primary: "#1F5A3D",
  primarySoft: "#E1EDE1",
  onPrimary: "#FFFFFF",
  accent: "#A8431C",
  accentSoft: "#FAE7DB",
  danger: "#B0261E",
  dangerSoft: "#FBE6E3",
  warning: "#775000",
  warningSoft: "#FBEFCF",
  info: "#1F5678",
  infoSoft: "#E1EEF5",
  onPhoto: "#FFFFFF",
  scrim: "rgba(16, 22, 18, 0.55)",
};

const dark: Colors = {
  background: "#131814",
  surface: "#1C231E",
  sunken: "#272F29",
  raised: "#3D4A40",
  border: "#333D35",
  outline: "#7C887E",
  text: "#F1EEE4",
  muted: "#AAB3A7",
  primary: "#8FD0A4",
  primarySoft: "#20382A",
  onPrimary: "#0E2417",
  accent: "#F0A07A",
  accentSoft: "#3C281E",
  danger: "#F4A29A",
  dangerSoft: "#40211E",
  warning: "#E9C46F",
  warningSoft: "#382F16",
  info: "#93C8E8",
  infoSoft: "#1A2F3B",
  onPhoto: "#FFFFFF",
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const palettes = { light, dark };
export type Colors = typeof light;
export type ColorName = keyof Colors;

// Nearly every view asks, so they share one listener where `useColorScheme` would add one each.
const darkness = createStore<boolean>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(colorScheme === "dark"));
  return Appearance.getColorScheme() === "dark";
});

export const useIsDark = (): boolean => useSyncExternalStore(darkness.subscribe, darkness.getState);

export const useColors = (): Colors => (useIsDark() ? palettes.dark : palettes.light);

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
export const useIsWide = (): boolean => useWindowDimensions().width >= 840;
