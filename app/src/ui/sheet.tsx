import { t } from "@amrai/core/translate";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { Animated, Easing, KeyboardAvoidingView, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsShown } from "../api/shown";
import { IconButton } from "./button";
import { Modal } from "./modal";
import { Scroller } from "./scroller";
import { Row, Stack } from "./stack";
import { isStrayTap } from "./stray-tap";
import { Text } from "./text";
import { gutter, prefersReducedMotion, shadows, space, useColors, useIsWide } from "./theme";

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** The sheet's actions, which stay in view. */
  footer?: ReactNode;
  /** Keeps one height, for content that changes while someone types. */
  tall?: boolean;
  children?: ReactNode;
}

/** Rises from the bottom on a phone, and is a dialog on a desktop. Its content mounts on opening. */
export function Sheet(props: SheetProps) {
  const isShown = useIsShown();
  if (!props.open || !isShown) return null;
  return (
    <Modal label={props.title} onClose={props.onClose}>
      <Panel {...props} />
    </Modal>
  );
}

function Panel({ onClose, title, footer, tall, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const look = {
    backgroundColor: colors.background,
    // The line parts a dark sheet from a dark page, where no shadow shows.
    boxShadow: `0 0 0 1px ${colors.border}, ${shadows.floating}`,
    paddingBottom: isWide ? 0 : insets.bottom,
    transform: [{ translateY: useRise() }],
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room that is kept for that goes under it too.
      keyboardVerticalOffset={-look.paddingBottom}
      style={[
        styles.scrim,
        isWide && styles.centred,
        { backgroundColor: colors.scrim, paddingTop: insets.top + space(6) },
      ]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // Otherwise a browser sends the tap's click to whatever the sheet covered.
          event.preventDefault();
          if (!isStrayTap("scrim", event)) onClose();
        }}
      />
      <Animated.View style={[styles.sheet, tall && styles.tall, isWide && styles.dialog, look]}>
        <Row gap={2} align="flex-start" style={styles.header}>
          <Text flex variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t("Close")} onPress={onClose} />
        </Row>
        <Scroller
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.body}
        >
          {children}
        </Scroller>
        {footer ? (
          <Stack gap={2} style={[styles.footer, { borderColor: colors.border }]}>
            {footer}
          </Stack>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function useRise() {
  const [offset] = useState(() => new Animated.Value(prefersReducedMotion() ? 0 : space(16)));
  useEffect(() => {
    if (prefersReducedMotion()) return;
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return offset;
}

const corner = 28;

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end" },
  centred: { justifyContent: "center", alignItems: "center" },
  sheet: {
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: corner,
    borderTopRightRadius: corner,
  },
  tall: { flex: 1 },
  dialog: { width: 520, maxHeight: 760, marginBottom: space(6), borderRadius: corner },
  header: { paddingLeft: gutter, paddingRight: space(3), paddingTop: space(3) },
  // The first line is level with the button, however many follow.
  title: { paddingTop: 9, paddingBottom: space(1) },
  scroller: { outlineOffset: -2 },
  body: { gap: space(4), padding: gutter, paddingTop: space(2) },
  footer: { paddingHorizontal: gutter, paddingVertical: space(3), borderTopWidth: 1 },
});
