import { randomInt } from "node:crypto";
import { approximateRadiusMetres } from "@amrai/core/listing";

interface Position {
  lat: number;
  lng: number;
}

/** Any nearer, and the middle of the guests' circle would give the gate away. */
const nearestMetres = 200;
const metresPerDegree = 111_195;

/**
 * The position that guests see before they book. It is drawn at random, so no formula leads back
 * to the pin, and it is kept for as long as it serves, so edits give no samples to average.
 */
export function approximatePosition(pin: Position, shown: Position): Position {
  let candidate = shown;
  while (!conceals(candidate, pin)) candidate = { lat: nearby(pin.lat), lng: nearby(pin.lng) };
  return candidate;
}

function conceals(shown: Position, pin: Position) {
  const eastward = (shown.lng - pin.lng) * Math.cos((pin.lat * Math.PI) / 180);
  const metres = Math.hypot(shown.lat - pin.lat, eastward) * metresPerDegree;
  return metres >= nearestMetres && metres <= approximateRadiusMetres;
}

/** In whole thousandths of a degree, about 100 m, so the pin's last digits don't show through. */
function nearby(degrees: number) {
  return (Math.round(degrees * 1000) + randomInt(-12, 13)) / 1000;
}
