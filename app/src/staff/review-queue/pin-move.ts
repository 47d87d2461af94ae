import type { ListingCase } from "@amrai/core/contract/listings";
import type { Position } from "../../device/map-content";

type ChangedField = NonNullable<ListingCase["changes"]>["fields"][number];

const earthRadiusMetres = 6_371_000;

export const isOfPin = ({ field }: ChangedField) => field === "lat" || field === "lng";

/** Where the pin was at the last approval, and how far that is from where it is now. */
export function pinMove(fields: ChangedField[], now: Position) {
  if (!fields.some(isOfPin)) return undefined;
  const was = (axis: keyof Position) =>
    Number(fields.find(({ field }) => field === axis)?.before ?? now[axis]);
  const from = { lat: was("lat"), lng: was("lng") };
  return { from, distance: formatDistance(metresBetween(from, now)) };
}

function metresBetween(a: Position, b: Position) {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const narrowing = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  const share = haversine(b.lat - a.lat) + narrowing * haversine(b.lng - a.lng);
  return 2 * earthRadiusMetres * Math.asin(Math.sqrt(share));
}

function formatDistance(exactMetres: number) {
  const metres = Math.ceil(exactMetres);
  if (metres < 1000) return `${metres} m`;
  return `${Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0))} km`;
}
