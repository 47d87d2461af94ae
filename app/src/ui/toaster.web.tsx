import { typeScale } from "@amrai/core/look";
import { useEffect } from "react";
import { createPortal } from "react-dom";
import { Toaster as Sonner, toast } from "sonner";
import { useToast } from "../device/toast";
import { fonts, radius, shadows, useColors } from "./theme";

/**
 * Lies over any open sheet, and lets clicks through to what a toast covers. Sonner is what
 * sonner-native's authors advise for a browser, where theirs needs all of Reanimated.
 */
export function Toaster() {
  const { latest } = useToast();
  const colors = useColors();
  useEffect(() => {
    if (!latest) return;
    const id = toast[latest.kind](latest.text);
    return () => void toast.dismiss(id);
  }, [latest]);

  const style = {
    borderColor: colors.border,
    borderRadius: radius.medium,
    background: colors.surface,
    boxShadow: shadows.floating,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: typeScale.label.fontSize,
  };
  // Not translated: CSS.
  const rules = `#toasts * { pointer-events: none !important }
    #toasts [data-type="success"] svg { color: ${colors.primary} }
    #toasts [data-type="error"] svg { color: ${colors.danger} }
    #toasts [data-removed="false"] { opacity: 1 !important }`;
  return createPortal(
    <div id="toasts" role="status">
      <style>{rules}</style>
      <Sonner position="top-center" toastOptions={{ style }} />
    </div>,
    document.body,
  );
}
