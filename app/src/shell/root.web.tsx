import type { ReactNode } from "react";
import { useToast } from "../device/toast";
import { lazy } from "../ui/lazy.web";
import { usePreloading } from "./screen-code.web";

// The animation library behind toasts is large, so it loads with the first of them.
const ToastLayer = lazy(
  async () => (await import("./toast-layer.web")).ToastLayer,
  () => null,
);

export function Root({ children }: { children: ReactNode }) {
  const hasToasted = useToast(({ latest }) => latest !== undefined);
  usePreloading();
  return (
    <>
      {children}
      {hasToasted && <ToastLayer />}
    </>
  );
}
