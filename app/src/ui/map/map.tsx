import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { useConfig } from "../../api/config";
import type { MapContent } from "../../device/map-content";
import { useDevice } from "../../device/services";
import { radius, useColors, useIsDark } from "../theme";

/** The one map. Give it a height, or `flex: 1`, in `style`. */
export function MapView({ style, ...content }: MapContent & { style?: StyleProp<ViewStyle> }) {
  const { MapCanvas } = useDevice();
  const colors = useColors();
  // There are only light tiles, which would glare on a dark page.
  const tileBrightness = useIsDark() ? 0.7 : 1;
  const { data: config } = useConfig();
  return (
    <View style={[styles.frame, { backgroundColor: colors.sunken }, style]}>
      {config && (
        <MapCanvas
          {...content}
          tileUrl={config.tileUrl}
          attribution={config.tileAttribution}
          tileBrightness={tileBrightness}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 200, overflow: "hidden", borderRadius: radius.large },
});
