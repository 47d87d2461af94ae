import * as Location from "expo-location";
import type { Position } from "./map-content";

/** Past this, a fix could put the pin on a neighbour's land. */
const roughMetres = 100;

/** In a browser, the library would otherwise accept a position of any age. */
const fresh = { accuracy: Location.Accuracy.High, maximumAge: 0, timeout: 30_000 };

type Fix = { status: "denied" | "unavailable" } | { status: "found" | "rough"; position: Position };

/** Reads the device's position once, asking for the permission if it must. */
export async function findPosition(): Promise<Fix> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: "denied" };
    const { coords } = await Location.getCurrentPositionAsync(fresh);
    const position = { lat: coords.latitude, lng: coords.longitude };
    return { status: (coords.accuracy ?? 0) > roughMetres ? "rough" : "found", position };
  } catch {
    return { status: "unavailable" };
  }
}
