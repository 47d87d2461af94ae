import type { ComponentType } from "react";
import { create } from "zustand";

export interface ToastMessage {
  kind: "success" | "error";
  text: string;
}

/** A passing word on what just happened. Anything that needs an answer belongs on the screen. */
export const toast = {
  success: (text: string) => show({ kind: "success", text }),
  error: (text: string) => show({ kind: "error", text }),
};

const useToast = create<{
  latest?: ToastMessage;
  Toaster?: ComponentType<{ latest?: ToastMessage }>;
}>(() => ({}));

export function Toasts() {
  const { latest, Toaster } = useToast();
  return Toaster ? <Toaster latest={latest} /> : null;
}

/** The animation library behind toasts is large, so it loads with the first of them. */
function show(latest: ToastMessage) {
  import("./toaster").then(({ Toaster }) => useToast.setState({ latest, Toaster }), console.warn);
}
