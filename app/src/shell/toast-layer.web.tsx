import { createPortal } from "react-dom";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { widths } from "../ui/theme";
import { Toaster } from "../ui/toaster";

/** Lies over any open sheet, and lets clicks through to what a toast covers. */
export function ToastLayer() {
  return createPortal(
    <div id="toasts" role="status" style={layer}>
      <style>{"#toasts, #toasts * { pointer-events: none !important }"}</style>
      <GestureHandlerRootView>
        <Toaster />
      </GestureHandlerRootView>
    </div>,
    document.body,
  );
}

const layer = {
  position: "fixed",
  inset: 0,
  zIndex: 10_000,
  display: "flex",
  maxWidth: widths.narrow,
  margin: "auto",
} as const;
