export interface Position {
  lat: number;
  lng: number;
}

export type Bounds = Record<"south" | "west" | "north" | "east", number>;

export interface PriceMarker extends Position {
  id: string;
  text: string;
  /** What a screen reader says. */
  label: string;
}

export interface MapContent {
  label: string;
  /** Where the map looks. Without it, the map frames what it shows, or else all of India. */
  center?: Position;
  zoom?: number;
  /** A picture in a scrolling page, which takes no gestures. */
  still?: boolean;
  pin?: Position;
  /** Lets people drag the pin, or tap to place it. */
  onMovePin?: (position: Position) => void;
  /** Roughly where something is. */
  circle?: Position & { radiusMetres: number };
  markers?: readonly PriceMarker[];
  selectedId?: string;
  onPressMarker?: (id: string) => void;
  /** Shows exactly this area, wherever the markers are. */
  view?: Bounds;
  /** Gets what is in view after someone pans or zooms. */
  onMoveView?: (view: Bounds) => void;
}

export interface MapCanvasProps extends MapContent {
  tileUrl: string;
  attribution: string;
  /** From 0 to 1. */
  tileBrightness: number;
}

export const pinShape = {
  width: 36,
  height: 46,
  path: "M18 45C8 32 2 26 2 18a16 16 0 0 1 32 0c0 8-6 14-16 27zm0-21a6 6 0 1 0 0-12 6 6 0 0 0 0 12z",
};

const india = { south: 8, west: 68, north: 34, east: 92 };
const leastMarginDegrees = 0.015;

export function boundsOf({ view, pin, circle, markers = [] }: MapContent): Bounds {
  if (view) return view;
  const points = [pin, circle, ...markers].filter((point) => point !== undefined);
  return points.length === 0 ? india : boundsAround(points, leastMarginDegrees);
}

export function boundsAround(points: Position[], marginDegrees: number): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return {
    south: Math.min(...lats) - marginDegrees,
    west: Math.min(...lngs) - marginDegrees,
    north: Math.max(...lats) + marginDegrees,
    east: Math.max(...lngs) + marginDegrees,
  };
}

/** Changes when the map should look somewhere else. Moving the pin does not move the map. */
export const viewKey = ({ view, center, zoom, circle, markers }: MapContent): string =>
  JSON.stringify(view ?? [center?.lat, center?.lng, zoom, circle, markers?.map(({ id }) => id)]);

/** Room, in points, for the markers at the edges of what is framed. */
export const markerMargin = 48;

export const marginOf = ({ view }: MapContent): number => (view ? 0 : markerMargin);
