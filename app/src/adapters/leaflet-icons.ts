import type { Colors } from "@amrai/core/look";
import { divIcon } from "leaflet";
import { pinShape } from "../device/map-content";
import type { PriceMarker } from "../device/map-content";
import { fonts, palettes, shadows } from "../ui/theme";

export function pinIcon() {
  // Tiles are light in both themes, and the dark theme's accent would be lost on them.
  const colors = palettes.light;
  const { width, height, path } = pinShape;
  const paint = `fill="${colors.accent}" stroke="${colors.surface}" stroke-width="2"`;
  return divIcon({
    className: "",
    iconSize: [width, height],
    iconAnchor: [width / 2, height],
    html: `<svg aria-hidden="true" width="${width}" height="${height}"><path d="${path}" ${paint}/></svg>`,
  });
}

export function priceIcon({ text, label }: PriceMarker, selected: boolean, colors: Colors) {
  const tag = Object.assign(document.createElement("button"), {
    textContent: text,
    ariaLabel: label,
  });
  Object.assign(tag.style, {
    transform: "translate(-50%, -50%)",
    padding: "6px 12px",
    border: "0",
    borderRadius: "999px",
    boxShadow: shadows.floating,
    font: `13px/20px ${fonts.bold}`,
    whiteSpace: "nowrap",
    cursor: "pointer",
    color: selected ? colors.onPrimary : colors.text,
    background: selected ? colors.primary : colors.surface,
  });
  return divIcon({ className: "", iconSize: [0, 0], html: tag });
}

/** Leaflet takes its attribution as markup. */
export const asHtml = (text: string): string =>
  Object.assign(document.createElement("span"), { textContent: text }).innerHTML;
