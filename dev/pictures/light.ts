export interface Light {
  /** From overhead down to the horizon. */
  sky: [string, string, string];
  /** What white looks like in the sun, and out of it. */
  lit: string;
  shade: string;
  /** What the distance fades into. */
  haze: string;
  cloud: string;
  /** Metres of shadow for each metre of height. */
  shadow: number;
  orb?: "sun" | "moon";
  lampsOn?: boolean;
}

export const lights = {
  morning: {
    sky: ["#6fb1d6", "#bfe0e2", "#fdeec8"],
    lit: "#fff8e6",
    shade: "#8496b8",
    haze: "#b9d3d6",
    cloud: "#fffaf0",
    shadow: 1.1,
  },
  noon: {
    sky: ["#1662b5", "#4fa3dc", "#c8ebf2"],
    lit: "#ffffff",
    shade: "#7a8fbb",
    haze: "#9cc8e4",
    cloud: "#ffffff",
    shadow: 0.5,
  },
  monsoon: {
    sky: ["#54798a", "#9dbdbb", "#eef0d8"],
    lit: "#f2faea",
    shade: "#7f9aa2",
    haze: "#aac8c0",
    cloud: "#eef4ec",
    shadow: 0.4,
  },
  golden: {
    sky: ["#5fa5b5", "#f3d8a0", "#fbb264"],
    lit: "#ffe6b4",
    shade: "#877d9e",
    haze: "#e9b78c",
    cloud: "#fff0cf",
    shadow: 1.7,
    orb: "sun",
  },
  sunset: {
    sky: ["#6a5a9e", "#ee8f82", "#ffd488"],
    lit: "#ffcba4",
    shade: "#6c6094",
    haze: "#d98f90",
    cloud: "#ffc9a6",
    shadow: 1.9,
    orb: "sun",
    lampsOn: true,
  },
  dusk: {
    sky: ["#1c2a60", "#6a5a9c", "#f7a37e"],
    lit: "#c3accb",
    shade: "#4a5088",
    haze: "#7b6a9f",
    cloud: "#d995a0",
    shadow: 0.4,
    orb: "moon",
    lampsOn: true,
  },
  night: {
    sky: ["#0a1638", "#1a3568", "#43709c"],
    lit: "#8ea2d2",
    shade: "#35437a",
    haze: "#2f5083",
    cloud: "#41608f",
    shadow: 0.4,
    orb: "moon",
    lampsOn: true,
  },
} satisfies Record<string, Light>;

export type Hour = keyof typeof lights;

export const lamplight = "#ffd27d";

export const mix = (from: string, to: string, share: number): string =>
  combine(from, to, (a, b) => a + (b - a) * share);

/** A colour as this light shows it, from full shade (0) to full sun (1). */
export const toneIn = (light: Light, colour: string, exposure: number): string =>
  combine(colour, mix(light.shade, light.lit, exposure), (a, b) => (a * b) / 255);

function combine(first: string, second: string, blend: (a: number, b: number) => number) {
  const channel = (colour: string, start: number) => parseInt(colour.slice(start, start + 2), 16);
  const channels = [1, 3, 5].map((start) => blend(channel(first, start), channel(second, start)));
  return `#${Buffer.from(Uint8ClampedArray.from(channels)).toString("hex")}`;
}
