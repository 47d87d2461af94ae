import { lazy } from "../ui/lazy.web";

export const MapCanvas = lazy(async () => (await import("./leaflet-canvas")).LeafletCanvas);
