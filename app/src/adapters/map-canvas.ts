import { createElement } from "react";
import type { MapCanvasProps } from "../device/map-content";
import { MapLibreCanvas } from "./maplibre-canvas";

/** A module runs at its first use, so this keeps MapLibre out of the app's start. */
export const MapCanvas = (props: MapCanvasProps) => createElement(MapLibreCanvas, props);
