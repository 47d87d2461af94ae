import type { Dice } from "./dice";
import { lamplight, toneIn } from "./light";
import type { Light } from "./light";
import { at, facing, filled, level, oval, sideways, stroked, svg } from "./shapes";
import type { Point, Span } from "./shapes";

export const frame = { width: 1200, height: 900 };

export interface Camera extends Point {
  /** Radians to the right of straight ahead. */
  turn: number;
  /** Pixels from the top. Moving the horizon, in place of tilting, keeps walls upright. */
  horizon: number;
  focalLength: number;
}

const nearestDepth = 0.4;

/** A picture seen in perspective through one camera, and painted from back to front. */
export class Stage {
  /** Where the light comes from: -1 is the left. */
  readonly sunSide: number;
  private readonly layers: string[] = [];
  private upward = 1;

  constructor(
    readonly camera: Camera,
    public light: Light,
    readonly dice: Dice,
  ) {
    this.sunSide = dice.sign();
    this.add(
      `<radialGradient id="glow"><stop stop-color="${lamplight}"/><stop offset=".35" stop-color="#ffb457" stop-opacity=".4"/><stop offset="1" stop-color="#ff9d47" stop-opacity="0"/></radialGradient>`,
    );
  }

  add(...markup: string[]) {
    this.layers.push(...markup);
  }

  tone(colour: string, exposure = 0.85) {
    return toneIn(this.light, colour, exposure);
  }

  /** A fill that runs through these colours from top to bottom. */
  fade(...colours: string[]) {
    const id = `fade${this.layers.length}`;
    const stops = colours.map(
      (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    );
    this.add(`<linearGradient id="${id}" x2="0" y2="1">${stops.join("")}</linearGradient>`);
    return `url(#${id})`;
  }

  /** Where a point lands in the picture, and how many pixels a metre takes there. */
  project(point: Point) {
    const { x, y, z, turn, horizon, focalLength } = this.camera;
    const scale = focalLength / Math.max(this.depthOf(point), nearestDepth);
    const across = (point.x - x) * Math.cos(turn) - (point.z - z) * Math.sin(turn);
    return {
      x: frame.width / 2 + across * scale,
      y: horizon - (point.y * this.upward - y) * scale,
      scale,
    };
  }

  /** The spot on the ground at this depth that shows between the left (-1) and right (1) edges. */
  spot(offset: number, depth: number): Point {
    const { x, z, turn, focalLength } = this.camera;
    const across = (offset * depth * frame.width) / 2 / focalLength;
    const [sin, cos] = [Math.sin(turn), Math.cos(turn)];
    return at(x + across * cos + depth * sin, 0, z - across * sin + depth * cos);
  }

  trace(points: Point[]) {
    const steps = points.map((point) => this.project(point)).map(({ x, y }) => svg`${x} ${y}`);
    return steps.length > 0 ? `M${steps.join("L")}` : "";
  }

  outline(points: Point[]) {
    const visible = this.inFront(points);
    return visible.length > 0 ? `${this.trace(visible)}z` : "";
  }

  face(points: Point[], fill: string, opacity = 1) {
    this.faces([points], fill, opacity);
  }

  faces(shapes: Point[][], fill: string, opacity = 1) {
    this.add(
      filled(
        shapes.map((points) => this.outline(points)),
        fill,
        opacity,
      ),
    );
  }

  lines(lines: Point[][], colour: string, metres: number, opacity = 1) {
    const width = metres * this.project(lines[0]?.[0] ?? at(0, 0, 0)).scale;
    this.add(
      stroked(
        lines.map((points) => this.trace(points)),
        colour,
        width,
        opacity,
      ),
    );
  }

  box(x: Span, y: Span, z: Span, colour: string) {
    const eye = this.camera;
    const flank = (side: number) => this.tone(colour, side === this.sunSide ? 1 : 0.3);
    if (eye.y > y[1]) this.face(level(x, y[1], z), this.tone(colour, 1));
    if (eye.y < y[0]) this.face(level(x, y[0], z), this.tone(colour, 0.15));
    if (eye.x < x[0]) this.face(sideways(x[0], y, z), flank(-1));
    if (eye.x > x[1]) this.face(sideways(x[1], y, z), flank(1));
    this.face(facing(x, y, z[0]), this.tone(colour, 0.8));
  }

  /** A flat drawing that stands at a point. It is measured in centimetres, and up is negative. */
  cutout(foot: Point, ...markup: string[]) {
    if (this.depthOf(foot) < nearestDepth) return;
    const { x, y, scale } = this.project(foot);
    const size = scale / 100;
    this.add(
      `<g transform="matrix(${size} 0 0 ${size * this.upward} ${x} ${y})">`,
      ...markup,
      "</g>",
    );
  }

  glow(centre: Point, metres: number, strength: number, flatness = 1) {
    if (!this.light.lampsOn) return;
    this.cutout(
      centre,
      filled(oval(0, 0, metres * 100, metres * 100 * flatness), "url(#glow)", strength),
    );
  }

  within(points: Point[], paint: () => void) {
    const id = `clip${this.layers.length}`;
    this.add(
      `<clipPath id="${id}"><path d="${this.outline(points)}"/></clipPath><g clip-path="url(#${id})">`,
    );
    paint();
    this.add("</g>");
  }

  mirrored(paint: () => void) {
    this.upward = -1;
    paint();
    this.upward = 1;
  }

  /** Things that stand side by side, in the order that lets nearer ones cover farther ones. */
  farthestFirst(places: number[]) {
    return places.toSorted((a, b) => Math.abs(b - this.camera.x) - Math.abs(a - this.camera.x));
  }

  toSvg() {
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${frame.width}" height="${frame.height}">${this.layers.join("")}</svg>`;
  }

  private depthOf(point: Point) {
    const { x, z, turn } = this.camera;
    return (point.x - x) * Math.sin(turn) + (point.z - z) * Math.cos(turn);
  }

  /** Cuts away the part of a shape that lies behind the camera. */
  private inFront(points: Point[]) {
    return points.flatMap((from, index) => {
      const to = points[(index + 1) % points.length] ?? from;
      const [start, end] = [this.depthOf(from) - nearestDepth, this.depthOf(to) - nearestDepth];
      const kept = start >= 0 ? [from] : [];
      if (start * end >= 0) return kept;
      const cut = (axis: keyof Point) =>
        from[axis] + ((to[axis] - from[axis]) * start) / (start - end);
      return [...kept, at(cut("x"), cut("y"), cut("z"))];
    });
  }
}
