const decimal = String.raw`(-?\d+\.\d+)`;
const sexagesimal = String.raw`(\d{1,3})°\s*(\d{1,2})['′’]\s*(\d{1,2}(?:\.\d+)?)["″”]`;

// A Google Maps link holds both the place (after !3d) and the middle of the view (after @).
const placeInLink = new RegExp(`!3d${decimal}!4d${decimal}`);
const decimalPair = new RegExp(String.raw`${decimal}°?\s*N?(?:[,\s+]|%2C|%20)+${decimal}`, "i");
const sexagesimalPair = new RegExp(String.raw`${sexagesimal}\s*N[,\s]*${sexagesimal}\s*E`, "i");

/** Reads a position as map apps give it: `17.3264, 78.2751`, `17°19'35"N 78°16'30"E`, or a long link. */
export function parseCoordinates(typed: string): { lat: number; lng: number } | undefined {
  const position = numbersIn(typed);
  return position && Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180
    ? position
    : undefined;
}

function numbersIn(typed: string) {
  const pair = placeInLink.exec(typed) ?? decimalPair.exec(typed);
  if (pair) return { lat: Number(pair[1]), lng: Number(pair[2]) };
  const parts = sexagesimalPair.exec(typed)?.slice(1).map(Number);
  return parts && { lat: inDegrees(parts), lng: inDegrees(parts.slice(3)) };
}

function inDegrees([degrees = 0, minutes = 0, seconds = 0]: number[]) {
  return degrees + minutes / 60 + seconds / 3600;
}
