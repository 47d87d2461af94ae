import type { Colors } from "@amrai/core/look";
import { t } from "@amrai/core/translate";
import * as Leaflet from "leaflet";
import "leaflet/dist/leaflet.css";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { clustersAt, hasMember, pressCluster } from "../device/map-clusters";
import type { Cluster } from "../device/map-clusters";
import { boundsOf, marginOf, markerMargin, viewKey } from "../device/map-content";
import type { MapCanvasProps } from "../device/map-content";
import { palettes, prefersReducedMotion, radius, touchSize, useColors } from "../ui/theme";
import { asHtml, pinIcon, priceIcon } from "./leaflet-icons";

export function LeafletCanvas(props: MapCanvasProps) {
  const { label, tileUrl, attribution, tileBrightness, still = false } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map>();

  useEffect(() => {
    if (!container.current) return;
    const created = Leaflet.map(container.current, {
      ...(still && withoutGestures),
      ...(prefersReducedMotion() && { zoomAnimation: false, fadeAnimation: false, inertia: false }),
    });
    created.attributionControl.setPrefix(false);
    Leaflet.tileLayer(tileUrl, { attribution: asHtml(attribution), maxZoom: 19 }).addTo(created);
    const resizes = new ResizeObserver(() => created.invalidateSize());
    resizes.observe(container.current);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, [tileUrl, attribution, still]);

  useEffect(() => {
    map?.getPane("tilePane")?.style.setProperty("filter", `brightness(${tileBrightness})`);
  }, [map, tileBrightness]);

  const colors = useColors();
  useEffect(() => {
    if (map) dressControls(map, colors);
  }, [map, colors]);

  useZoomLabels(map);
  useView(map, props);
  usePin(map, props);
  useCircle(map, props);
  usePriceMarkers(map, props);

  return <div ref={container} role="group" aria-label={label} style={fill} />;
}

const fill = { position: "absolute", inset: 0, background: "none" } as const;

/** Leaflet's buttons are always white and too small for a thumb, and its credit runs into our corner. */
function dressControls(map: Leaflet.Map, { surface, text, border }: Colors) {
  const paint = { background: surface, color: text, borderColor: border };
  const side = `${touchSize}px`;
  for (const button of map.getContainer().querySelectorAll<HTMLElement>(".leaflet-bar a")) {
    Object.assign(button.style, paint, { width: side, height: side, lineHeight: side });
  }
  const credit = map.attributionControl.getContainer();
  Object.assign(credit?.style ?? {}, paint, { paddingRight: `${radius.medium}px` });
}

const withoutGestures = {
  zoomControl: false,
  dragging: false,
  touchZoom: false,
  scrollWheelZoom: false,
  doubleClickZoom: false,
  boxZoom: false,
  keyboard: false,
};

function useZoomLabels(map: Leaflet.Map | undefined) {
  const [zoomIn, zoomOut] = [t("Zoom in"), t("Zoom out")];
  useEffect(() => {
    for (const [way, title] of Object.entries({ in: zoomIn, out: zoomOut })) {
      const button = map?.getContainer().querySelector(`.leaflet-control-zoom-${way}`);
      button?.setAttribute("title", title);
      button?.setAttribute("aria-label", title);
    }
  }, [map, zoomIn, zoomOut]);
}

function useView(map: Leaflet.Map | undefined, props: MapCanvasProps) {
  const look = useEffectEvent(() => {
    const { south, west, north, east } = boundsOf(props);
    const bounds = Leaflet.latLngBounds([south, west], [north, east]);
    const margin = marginOf(props);
    if (props.center) map?.setView(props.center, props.zoom ?? 13, { animate: false });
    else map?.fitBounds(bounds, { padding: [margin, margin], animate: false });
  });
  const tell = useEffectEvent((view: Leaflet.LatLngBounds) => {
    const [low, high] = [view.getSouthWest(), view.getNorthEast()];
    props.onMoveView?.({ south: low.lat, west: low.lng, north: high.lat, east: high.lng });
  });
  const key = viewKey(props);
  useEffect(() => {
    if (!map) return;
    look();
    let size = map.getSize();
    const moved = () => {
      // Leaflet also reports a resized window as a move.
      if (size.equals(map.getSize())) tell(map.getBounds());
      size = map.getSize();
    };
    map.on("moveend", moved);
    return () => void map.off("moveend", moved);
  }, [map, key]);
}

function usePin(map: Leaflet.Map | undefined, { pin, onMovePin }: MapCanvasProps) {
  const { lat, lng } = pin ?? {};
  const draggable = Boolean(onMovePin);
  const move = useEffectEvent((to: Leaflet.LatLng) =>
    onMovePin?.({ lat: to.lat, lng: to.wrap().lng }),
  );

  useEffect(() => {
    map?.on("click", ({ latlng }) => move(latlng));
    // With a keyboard, the arrows move the map and Enter drops the pin at its centre.
    map?.on("keypress", ({ originalEvent: { key, target } }) => {
      if (key === "Enter" && target === map.getContainer()) move(map.getCenter());
    });
  }, [map]);

  useEffect(() => {
    if (!map || lat === undefined || lng === undefined) return;
    const options = { icon: pinIcon(), draggable, autoPan: true, keyboard: false };
    const marker = Leaflet.marker([lat, lng], options).addTo(map);
    marker.on("dragend", () => move(marker.getLatLng()));
    return () => void marker.remove();
  }, [map, lat, lng, draggable]);
}

function useCircle(map: Leaflet.Map | undefined, { circle }: MapCanvasProps) {
  const { lat, lng, radiusMetres: radius = 0 } = circle ?? {};
  useEffect(() => {
    if (!map || lat === undefined || lng === undefined) return;
    const look = { color: palettes.light.accent, weight: 1.5, interactive: false };
    const area = Leaflet.circle([lat, lng], { radius, ...look }).addTo(map);
    return () => void area.remove();
  }, [map, lat, lng, radius]);
}

function usePriceMarkers(map: Leaflet.Map | undefined, props: MapCanvasProps) {
  const { markers = [], selectedId } = props;
  const colors = useColors();
  const press = useEffectEvent((cluster: Cluster) =>
    pressCluster(cluster, props, ({ south, west, north, east }) => {
      const bounds = Leaflet.latLngBounds([south, west], [north, east]);
      map?.fitBounds(bounds, { padding: [markerMargin, markerMargin] });
    }),
  );
  const tagsAt = useEffectEvent((zoom: number) =>
    clustersAt(markers, zoom).map((cluster) => {
      const icon = priceIcon(cluster, hasMember(cluster, selectedId), colors);
      return Leaflet.marker(cluster, { icon, keyboard: false }).on("click", () => press(cluster));
    }),
  );
  const drawn = markers.map(({ id, text }) => id + text).join();
  useEffect(() => {
    if (!map) return;
    const layer = Leaflet.layerGroup().addTo(map);
    const draw = () => layer.clearLayers().addLayer(Leaflet.layerGroup(tagsAt(map.getZoom())));
    draw();
    map.on("zoomend", draw);
    return () => {
      map.off("zoomend", draw);
      layer.remove();
    };
  }, [map, drawn, selectedId, colors]);
}
