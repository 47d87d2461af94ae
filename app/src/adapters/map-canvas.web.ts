import { lazy } from "../ui/lazy";

export const MapCanvas = lazy(async () => (await import("./leaflet-canvas")).LeafletCanvas);
