import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { SlideInUp, SlideOutUp } from "react-native-reanimated";
import { Toaster as Sonner, toast } from "sonner-native";
import { useToast } from "../device/toast";
import { fonts, shadows, useColors, useIsDark } from "./theme";

const animation = { enter: SlideInUp.duration(220), exit: SlideOutUp.duration(160) };

export function Toaster() {
  const { latest } = useToast();
  const colors = useColors();
  useEffect(() => {
    if (!latest) return;
    toast[latest.kind](latest.text);
    // A toast is a live region, and iOS has none.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(latest.text);
  }, [latest]);

  return (
    <Sonner
      theme={useIsDark() ? "dark" : "light"}
      visibleToasts={1}
      animation={animation}
      toastOptions={{
        style: { backgroundColor: colors.surface, boxShadow: shadows.floating },
        titleStyle: { color: colors.text, fontFamily: fonts.medium, fontWeight: "normal" },
      }}
    />
  );
}
