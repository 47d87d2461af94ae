import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { slop } from "../../device/drag";
import { doubleTapScale, enlarged, moved, whole } from "./zoom";

export interface ZoomableProps {
  /** A photo that leaves the view is made whole again. */
  isInView: boolean;
  /** While a photo is enlarged, a drag moves it, and so must not turn the page. */
  onEnlarged: (isEnlarged: boolean) => void;
  children: ReactNode;
}

/** A pinch or a double tap enlarges what is inside. */
export function Zoomable({ isInView, onEnlarged, children }: ZoomableProps) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [{ scale, x, y }, setZoom] = useState(whole);
  const isEnlarged = scale > 1;
  if (isEnlarged && !isInView) setZoom(whole);
  useEffect(() => {
    if (!isEnlarged) return;
    onEnlarged(true);
    return () => onEnlarged(false);
  }, [isEnlarged, onEnlarged]);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setZoom((zoom) => enlarged(zoom, scaleChange, { x: focalX, y: focalY }, frame)),
    );
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(isEnlarged)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setZoom((zoom) => moved(zoom, { x: changeX, y: changeY }, frame)),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(slop)
    .onStart((at) => setZoom(isEnlarged ? whole : enlarged(whole, doubleTapScale, at, frame)));

  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={styles.frame}
      >
        <View style={{ flex: 1, transform }}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
