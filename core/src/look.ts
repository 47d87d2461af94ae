// The colours, type and logo that the app and the server's pages both draw with.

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

/** Lines are tall enough for Devanagari's marks above and below. */
export const typeScale = {
  display: { weight: "bold", fontSize: 28, lineHeight: 38, letterSpacing: -0.5 },
  title: { weight: "bold", fontSize: 22, lineHeight: 31, letterSpacing: -0.3 },
  heading: { weight: "bold", fontSize: 18, lineHeight: 26, letterSpacing: -0.1 },
  figure: { weight: "bold", fontSize: 26, lineHeight: 36, letterSpacing: -0.4 },
  large: { weight: "medium", fontSize: 20, lineHeight: 30 },
  strong: { weight: "bold", fontSize: 15, lineHeight: 23 },
  body: { weight: "regular", fontSize: 15, lineHeight: 23 },
  label: { weight: "medium", fontSize: 14, lineHeight: 21 },
  small: { weight: "regular", fontSize: 13, lineHeight: 20 },
  caption: { weight: "medium", fontSize: 11.5, lineHeight: 17 },
} as const;

/** From this width there is room for grids, dialogs and two panes. */
export const wideFrom = 840;

/** A mango and its leaf, in a square of 32. */
export const logo = [
  { d: "M17 8c8 0 11 7 9 13S16 31 9 30c-4-1-3-4-1-7s-1-15 9-15z", fill: "#F2B03F" },
  { d: "M17 9C15 2 8 0 2 3c3 6 9 8 15 6z", fill: "#3F7D55" },
];
