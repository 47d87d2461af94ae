/** A place in a scene, in metres: to the right, up, and away from the viewer. */
export interface Point {
  x: number;
  y: number;
  z: number;
}

export type Span = readonly [from: number, to: number];

export const at = (x: number, y: number, z: number): Point => ({ x, y, z });

export const facing = ([x0, x1]: Span, [y0, y1]: Span, z: number): Point[] => [
  at(x0, y0, z),
  at(x0, y1, z),
  at(x1, y1, z),
  at(x1, y0, z),
];

export const level = ([x0, x1]: Span, y: number, [z0, z1]: Span): Point[] => [
  at(x0, y, z0),
  at(x0, y, z1),
  at(x1, y, z1),
  at(x1, y, z0),
];

export const sideways = (x: number, [y0, y1]: Span, [z0, z1]: Span): Point[] => [
  at(x, y0, z0),
  at(x, y1, z0),
  at(x, y1, z1),
  at(x, y0, z1),
];

export const about = (middle: number, reach: number): Span => [middle - reach, middle + reach];

export const widened = ([from, to]: Span, by: number): Span => [from - by, to + by];

export const along = ([from, to]: Span, share: number): number => from + (to - from) * share;

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** Both ends of a span, and the marks that cut it into equal parts. */
export const marks = (span: Span, parts: number): number[] =>
  times(parts + 1, (index) => along(span, index / parts));

/** The middle of each equal part of a span. */
export const middles = (span: Span, parts: number): number[] =>
  times(parts, (index) => along(span, (index + 0.5) / parts));

export type Head = "square" | "round" | "cusped";

/** The outline of a door, window or archway. */
export function archway(across: Span, [sill, top]: Span, z: number, head: Head): Point[] {
  if (head === "square") return facing(across, [sill, top], z);
  const radius = (across[1] - across[0]) / 2;
  const curve = marks([Math.PI, 0], 42).map((angle) => {
    const reach =
      head === "cusped" ? radius * (0.88 + 0.12 * Math.abs(Math.sin(angle * 7))) : radius;
    return at(
      along(across, 0.5) + Math.cos(angle) * reach,
      top - radius + Math.sin(angle) * reach,
      z,
    );
  });
  return [
    at(across[0], sill, z),
    at(across[0], top - radius, z),
    ...curve,
    at(across[1], top - radius, z),
    at(across[1], sill, z),
  ];
}

/** A template whose numbers are rounded, which keeps a picture quick to parse. */
export const svg = (text: TemplateStringsArray, ...values: (string | number)[]): string =>
  values.reduce<string>(
    (joined, value, index) =>
      `${joined}${typeof value === "number" ? Math.round(value * 10) / 10 : value}${text[index + 1] ?? ""}`,
    text[0] ?? "",
  );

export const filled = (outline: string | string[], fill: string, opacity = 1): string =>
  `<path d="${[outline].flat().join("")}" fill="${fill}" fill-opacity="${opacity}"/>`;

export const stroked = (
  line: string | string[],
  colour: string,
  width: number,
  opacity = 1,
): string =>
  `<path d="${[line].flat().join("")}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;

export const oval = (x: number, y: number, rx: number, ry = rx): string =>
  svg`M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${rx * 2} 0a${rx} ${ry} 0 1 1 ${-rx * 2} 0z`;

/** A pointed leaf, from its stalk. */
export function leaf(x: number, y: number, length: number, angle: number, plumpness = 0.4): string {
  const dx = Math.cos(angle) * length;
  const dy = Math.sin(angle) * length;
  const [bx, by] = [-dy * plumpness, dx * plumpness];
  return svg`M${x} ${y}q${dx / 2 + bx} ${dy / 2 + by} ${dx} ${dy}q${-dx / 2 - bx} ${-dy / 2 - by} ${-dx} ${-dy}`;
}
