import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ModalHost } from "../ui/modal";
import { Toaster } from "../ui/toaster";

/**
 * The screens, with modals over them and toasts over both. This is the only gesture root, since on
 * Android one ignores `pointerEvents`, and so takes every touch from whatever it lies over.
 */
export function Root({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <ModalHost>{children}</ModalHost>
      <Toaster />
    </GestureHandlerRootView>
  );
}
