import { t } from "@amrai/core/translate";
import { howMany } from "@amrai/core/wording";
import { boundsAround } from "./map-content";
import type { Bounds, MapContent, Position, PriceMarker } from "./map-content";

/** One tag on the map. It stands where the first of its members does. */
export interface Cluster extends PriceMarker {
  members: PriceMarker[];
}

/** In Leaflet's levels, at the first of which the world is 256 points wide. */
export const closestZoom = 18;

/** The room that a tag takes, in points. */
const tag = { width: 88, height: 36 };

/** Gathers the markers whose tags would overlap. Each joins the best-ranked one that it touches. */
export function clustersAt(markers: readonly PriceMarker[], zoom: number): Cluster[] {
  const groups: [PriceMarker, ...PriceMarker[]][] = [];
  for (const marker of markers) {
    const touched = groups.find(([first]) => overlap(first, marker, zoom));
    if (touched) touched.push(marker);
    else groups.push([marker]);
  }
  return groups.map((members) => {
    const [first] = members;
    if (members.length === 1) return { ...first, members };
    const count = members.length;
    const label = t("{count} places, with {first}", { count, first: first.label });
    return { ...first, text: howMany.places(count), label, members };
  });
}

/** Zooms in on a cluster. Where no zoom would part its members, each press selects the next. */
export function pressCluster(
  { members }: Cluster,
  { selectedId, onPressMarker }: Pick<MapContent, "selectedId" | "onPressMarker">,
  zoomTo: (bounds: Bounds) => void,
): void {
  if (clustersAt(members, closestZoom).length > 1) return zoomTo(boundsAround(members, 0));
  const next = members[members.findIndex(({ id }) => id === selectedId) + 1] ?? members[0];
  if (next) onPressMarker?.(next.id);
}

export const hasMember = ({ members }: Cluster, id?: string): boolean =>
  members.some((member) => member.id === id);

function overlap(one: Position, other: Position, zoom: number) {
  const pointsPerDegree = (256 * 2 ** zoom) / 360;
  // Away from the equator, a map stretches north and south.
  const stretch = 1 / Math.cos((one.lat * Math.PI) / 180);
  return (
    Math.abs(one.lng - other.lng) * pointsPerDegree < tag.width &&
    Math.abs(one.lat - other.lat) * pointsPerDegree * stretch < tag.height
  );
}
