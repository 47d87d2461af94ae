import { create } from "zustand";

/** A passing word on what just happened. Anything that needs an answer belongs on the screen. */
export const toast = {
  success: (text: string) => useToast.setState({ latest: { kind: "success", text } }),
  error: (text: string) => useToast.setState({ latest: { kind: "error", text } }),
};

export const useToast = create<{ latest?: { kind: "success" | "error"; text: string } }>(
  () => ({}),
);
