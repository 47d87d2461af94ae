import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Toaster as Sonner, toast } from "sonner-native";
import { fonts, shadows, useColors, useIsDark, widths } from "./theme";
import type { ToastMessage } from "./toast";

export function Toaster({ latest }: { latest?: ToastMessage }) {
  const colors = useColors();
  useEffect(() => {
    if (latest) toast[latest.kind](latest.text);
  }, [latest]);

  return (
    <GestureHandlerRootView style={styles.layer}>
      <Sonner
        theme={useIsDark() ? "dark" : "light"}
        visibleToasts={2}
        toastOptions={{
          style: { backgroundColor: colors.surface, boxShadow: shadows.floating },
          titleStyle: { color: colors.text, fontFamily: fonts.medium, fontWeight: "normal" },
        }}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    alignSelf: "center",
    width: "100%",
    height: "100%",
    maxWidth: widths.narrow,
    pointerEvents: "box-none",
  },
});
