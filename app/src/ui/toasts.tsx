import { useToast } from "../device/toast";
import { lazy } from "./lazy";

const Toaster = lazy(
  async () => (await import("./toaster")).Toaster,
  () => null,
);

/** The animation library behind toasts is large, so it loads with the first of them. */
export function Toasts() {
  return useToast(({ latest }) => latest !== undefined) && <Toaster />;
}
