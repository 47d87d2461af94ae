import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibre,
  Marker,
  ViewAnnotation,
} from "@maplibre/maplibre-react-native";
import type {
  CameraRef,
  InitialViewState,
  LngLat,
  StyleSpecification,
} from "@maplibre/maplibre-react-native";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { closestZoom, clustersAt, hasMember, pressCluster } from "../device/map-clusters";
import { boundsOf, marginOf, markerMargin, pinShape, viewKey } from "../device/map-content";
import type {
  Bounds,
  MapCanvasProps,
  MapContent,
  Position,
  PriceMarker,
} from "../device/map-content";
import { Text } from "../ui/text";
import { palettes, radius, shadows, space, useColors } from "../ui/theme";

// Tiles are light in both themes, and the dark theme's accent would be lost on them.
const colors = palettes.light;

/** MapLibre counts zoom levels for tiles twice as wide as Leaflet's. */
const levelsBelowLeaflet = 1;

export function MapLibreCanvas(props: MapCanvasProps) {
  const { tileUrl, tileBrightness } = props;
  const { pin, onMovePin, circle, markers = [], selectedId } = props;
  const camera = useRef<CameraRef>(null);
  const [zoom, setZoom] = useState(closestZoom);
  const zoomTo = ({ west, south, east, north }: Bounds) =>
    camera.current?.fitBounds([west, south, east, north], {
      padding: allRound(markerMargin),
      duration: 400,
      easing: "ease",
    });
  const mapStyle = useMemo(() => rasterStyle(tileUrl, tileBrightness), [tileUrl, tileBrightness]);
  const movePin = ({ nativeEvent }: { nativeEvent: { lngLat: LngLat } }) =>
    onMovePin?.({ lng: nativeEvent.lngLat[0], lat: nativeEvent.lngLat[1] });
  return (
    <View aria-label={props.label} style={[styles.fill, props.still && styles.still]}>
      <MapLibre
        mapStyle={mapStyle}
        // The default surface ignores its frame's corners, and lags behind a page that scrolls.
        androidView="texture"
        logo={false}
        attribution={false}
        touchRotate={false}
        touchPitch={false}
        onPress={movePin}
        onRegionDidChange={({ nativeEvent: { bounds, zoom: level, userInteraction } }) => {
          setZoom(level + levelsBelowLeaflet);
          const [west, south, east, north] = bounds;
          if (userInteraction) props.onMoveView?.({ west, south, east, north });
        }}
      >
        <Camera ref={camera} {...useView(props)} duration={0} maxZoom={18} />
        {circle && (
          <GeoJSONSource
            id="area"
            data={{
              // Not translated: GeoJSON's own word.
              type: "Polygon",
              coordinates: [ringAround(circle)],
            }}
          >
            <Layer type="fill" paint={{ "fill-color": colors.accent, "fill-opacity": 0.2 }} />
          </GeoJSONSource>
        )}
        {clustersAt(markers, zoom).map((cluster) => (
          <Marker
            // A tag of another width is a new marker, so that it is centred afresh.
            key={cluster.id + cluster.text}
            lngLat={lngLat(cluster)}
            onPress={() => pressCluster(cluster, props, zoomTo)}
          >
            <PriceTag {...cluster} selected={hasMember(cluster, selectedId)} />
          </Marker>
        ))}
        {pin && (
          <ViewAnnotation
            lngLat={lngLat(pin)}
            anchor="bottom"
            draggable={Boolean(onMovePin)}
            onDragEnd={movePin}
          >
            <Svg width={pinShape.width} height={pinShape.height}>
              <Path
                d={pinShape.path}
                fill={colors.accent}
                stroke={colors.surface}
                strokeWidth={2}
              />
            </Svg>
          </ViewAnnotation>
        )}
      </MapLibre>
      <Text
        variant="caption"
        color="muted"
        style={[styles.attribution, { backgroundColor: useColors().surface }]}
      >
        {props.attribution}
      </Text>
    </View>
  );
}

function PriceTag({ text, label, selected }: PriceMarker & { selected: boolean }) {
  const backgroundColor = useColors()[selected ? "primary" : "surface"];
  return (
    <View accessible role="button" aria-label={label} style={[styles.tag, { backgroundColor }]}>
      <Text variant="small" weight="bold" color={selected ? "onPrimary" : "text"}>
        {text}
      </Text>
    </View>
  );
}

const lngLat = ({ lng, lat }: Position): LngLat => [lng, lat];

/** A new camera would not do: iOS applies `initialViewState` only when the map is first laid out. */
function useView(content: MapContent) {
  const wanted = { key: viewKey(content), view: viewOf(content) };
  const [shown, show] = useState(wanted);
  if (shown.key !== wanted.key) show(wanted);
  return shown.view;
}

function viewOf(content: MapContent): InitialViewState {
  const { center, zoom = 13 } = content;
  if (center) return { center: lngLat(center), zoom: zoom - levelsBelowLeaflet };
  const { west, south, east, north } = boundsOf(content);
  return { bounds: [west, south, east, north], padding: allRound(marginOf(content)) };
}

const allRound = (margin: number) => ({ top: margin, right: margin, bottom: margin, left: margin });

function rasterStyle(tileUrl: string, brightness: number): StyleSpecification {
  const paint = { "raster-brightness-max": brightness };
  return {
    version: 8,
    sources: { tiles: { type: "raster", tiles: tileAddresses(tileUrl), tileSize: 256 } },
    layers: [{ id: "tiles", type: "raster", source: "tiles", paint }],
  };
}

/** The setting is written for Leaflet. MapLibre knows neither its `{s}` nor its `{r}`. */
function tileAddresses(tileUrl: string) {
  const subdomains = tileUrl.includes("{s}") ? ["a", "b", "c"] : [""];
  return subdomains.map((subdomain) => tileUrl.replace("{s}", subdomain).replace("{r}", "{ratio}"));
}

const metresPerDegree = 111_320;
const ringSides = 64;

function ringAround({ lat, lng, radiusMetres }: Position & { radiusMetres: number }) {
  const degrees = radiusMetres / metresPerDegree;
  const stretch = 1 / Math.cos((lat * Math.PI) / 180);
  return Array.from({ length: ringSides + 1 }, (_, side) => {
    const angle = ((side % ringSides) / ringSides) * 2 * Math.PI;
    return [lng + degrees * stretch * Math.cos(angle), lat + degrees * Math.sin(angle)];
  });
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  still: { pointerEvents: "none" },
  tag: {
    paddingHorizontal: space(3),
    paddingVertical: space(1.5),
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
  attribution: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingHorizontal: space(3),
  },
});
