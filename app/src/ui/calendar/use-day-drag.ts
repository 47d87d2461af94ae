import type { IsoDate } from "@amrai/core/dates";
import { useRef } from "react";
import type { Ref } from "react";
import { Platform } from "react-native";
import type { GestureResponderEvent, View, ViewProps, ViewStyle } from "react-native";
import { dayHeight } from "./day-cell";

/** Rows of seven, with gaps before the month's first day and after its last. */
export type Weeks = (IsoDate | undefined)[][];

/** Both ends are included, and `from` is never after `to`. */
export interface DayRange {
  from: IsoDate;
  to: IsoDate;
}

export interface DragHandlers {
  /** Turns dragging on. Called each time a finger or the mouse reaches another day. */
  onDrag?: (range: DayRange) => void;
  onDragEnd?: (range: DayRange) => void;
}

// Otherwise a browser takes the gesture for scrolling, or for selecting text.
const grip = Platform.select<ViewStyle>({ web: { touchAction: "none", userSelect: "none" } });

/** Props for the view that holds a month's weeks. A tap stays with the day under it. */
export function useDayDrag(
  weeks: Weeks,
  { onDrag, onDragEnd }: DragHandlers,
): ViewProps & { ref?: Ref<View> } {
  const grid = useRef<View>(null);
  const gesture = useRef<{ start: IsoDate; end: IsoDate }>(undefined);
  if (!onDrag) return {};

  function dayUnder({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const box = grid.current?.getBoundingClientRect();
    if (!box) return undefined;
    const row = clamp((pageY - box.top) / dayHeight, weeks.length);
    return weeks[row]?.[clamp(((pageX - box.left) / box.width) * 7, 7)];
  }

  function follow(event: GestureResponderEvent) {
    const end = dayUnder(event);
    if (!gesture.current || !end || end === gesture.current.end) return;
    gesture.current.end = end;
    onDrag?.(inOrder(gesture.current));
  }

  function finish() {
    if (gesture.current) onDragEnd?.(inOrder(gesture.current));
    gesture.current = undefined;
  }

  return {
    ref: grid,
    style: grip,
    onStartShouldSetResponderCapture(event) {
      const start = dayUnder(event);
      gesture.current = start ? { start, end: start } : undefined;
      return false;
    },
    onMoveShouldSetResponderCapture(event) {
      const day = dayUnder(event);
      return Boolean(gesture.current && day && day !== gesture.current.start);
    },
    onResponderGrant(event) {
      follow(event);
      // On Android, true keeps the scroll view around the grid from taking over.
      return true;
    },
    onResponderMove: follow,
    onResponderTerminationRequest: () => false,
    onResponderRelease: finish,
    onResponderTerminate: finish,
  };
}

const clamp = (position: number, count: number) =>
  Math.min(count - 1, Math.max(0, Math.floor(position)));

const inOrder = ({ start, end }: { start: IsoDate; end: IsoDate }): DayRange =>
  start <= end ? { from: start, to: end } : { from: end, to: start };
