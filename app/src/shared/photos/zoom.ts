import type { Point } from "../../device/drag";

/** How much a photo is enlarged, and how far its centre then lies from its frame's. */
export interface Zoom extends Point {
  scale: number;
}

export interface Frame {
  width: number;
  height: number;
}

export const whole: Zoom = { scale: 1, x: 0, y: 0 };

export const doubleTapScale = 2.5;
const mostScale = 5;

/** Enlarges by a factor, and keeps what is under the fingers where it is. */
export function enlarged(zoom: Zoom, factor: number, fingers: Point, frame: Frame): Zoom {
  const scale = Math.min(mostScale, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const x = (zoom.x + frame.width / 2 - fingers.x) * growth;
  const y = (zoom.y + frame.height / 2 - fingers.y) * growth;
  return moved({ ...zoom, scale }, { x, y }, frame);
}

/** Moves no further than leaves the frame filled. */
export function moved({ scale, x, y }: Zoom, by: Point, { width, height }: Frame): Zoom {
  const within = (side: number, offset: number) => {
    const most = (side * (scale - 1)) / 2;
    return Math.min(most, Math.max(-most, offset));
  };
  return { scale, x: within(width, x + by.x), y: within(height, y + by.y) };
}
