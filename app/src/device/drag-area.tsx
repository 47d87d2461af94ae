import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { holdMs, slop } from "./drag";
import type { DragAreaProps, Point } from "./drag";

/** Moving sideways, or holding first, drags. A swipe still scrolls the page, and a tap still taps. */
export function DragArea({ onDrag, onDrop, children }: DragAreaProps) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  // A pan's own translation counts from where it was recognised, which may be the next cell.
  const [from, setFrom] = useState<Point>({ x: 0, y: 0 });
  const dragOf = ({ x, y }: Point) => ({ from, to: { x, y }, area });
  const pan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onBegin(({ x, y }) => setFrom({ x, y }))
      .onStart((event) => onDrag(dragOf(event)))
      .onUpdate((event) => onDrag(dragOf(event)))
      .onEnd((event, isLifted) => onDrop?.(isLifted ? dragOf(event) : undefined));
  const sideways = pan().activeOffsetX([-slop, slop]).failOffsetY([-slop, slop]);
  const held = pan().activateAfterLongPress(holdMs);
  return (
    <GestureDetector gesture={Gesture.Race(sideways, held)}>
      <View collapsable={false} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        {children}
      </View>
    </GestureDetector>
  );
}
