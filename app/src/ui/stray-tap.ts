import type { GestureResponderEvent, NativeTouchEvent } from "react-native";

const doubleTapMs = 350;
const doubleTapDistance = 24;

let last = { control: "", time: -Infinity, x: 0, y: 0 };

/**
 * Whether this is the second tap of a double tap, and has landed on another control than the first.
 * A first tap often puts something new under the finger, such as a sheet's "Yes, record it".
 * A control that `actsOnce` refuses its own second tap too.
 */
export function isStrayTap(
  control: string,
  event?: GestureResponderEvent,
  actsOnce = false,
): boolean {
  const tap: Partial<NativeTouchEvent> &
    Partial<Pick<PointerEvent, "pointerType" | "detail" | "timeStamp">> = event?.nativeEvent ?? {};
  const { pageX: x = 0, pageY: y = 0 } = tap;
  // A keyboard or a screen reader presses at no position.
  if (x === 0 && y === 0) return false;

  const time = tap.timestamp ?? tap.timeStamp ?? 0;
  const isSecond =
    tap.pointerType === "mouse"
      ? tap.detail === 2
      : time - last.time < doubleTapMs && Math.hypot(x - last.x, y - last.y) < doubleTapDistance;
  if (isSecond && (actsOnce || control !== last.control)) return true;
  last = { control, time, x, y };
  return false;
}
