import type { ReactNode } from "react";

/** In points, from the top left corner of the area. */
export interface Point {
  x: number;
  y: number;
}

export interface Drag {
  from: Point;
  to: Point;
  area: { width: number; height: number };
}

export interface DragAreaProps {
  /** Called when a drag starts, and on each move. */
  onDrag: (drag: Drag) => void;
  /** Gets no drag when the system took the gesture away. */
  onDrop?: (drag?: Drag) => void;
  children: ReactNode;
}

/** A finger that rests this long starts a drag in any direction. */
export const holdMs = 300;

/** A finger that moves less than this many points is still resting. */
export const slop = 10;

/** Which of `count` cells lies at a position counted in cells. Past an end, it is the nearest. */
export const cellAt = (count: number, position: number): number =>
  Math.min(count - 1, Math.max(0, Math.floor(position)));
