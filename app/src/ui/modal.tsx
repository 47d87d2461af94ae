import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { use, useEffect, useId, useLayoutEffect, useState } from "react";
import type { ReactNode } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import { create } from "zustand";
import { useAndroidBack } from "./back";
import { ErrorBoundary } from "./error-boundary";

export interface ModalProps {
  /** What a screen reader calls it. */
  label: string;
  /** Called for Android's Back, and for Escape in a browser. */
  onClose: () => void;
  children: ReactNode;
}

/** In the order in which they opened. */
const useOpenModals = create(() => new Map<string, ModalProps>());

/**
 * Covers the whole app for as long as it is mounted. `ModalHost` draws it, so its content gets the
 * app's contexts and its screen's navigation, and no other context from above it.
 *
 * React Native's own `Modal` is not used. On iOS that presents and dismisses a view controller
 * without waiting for the last change to end, and UIKit then drops one of the two changes. On
 * Android it is a window of its own, which hides toasts.
 */
export function Modal({ label, onClose, children }: ModalProps) {
  const id = useId();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const [fault, setFault] = useState<Error>();

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ErrorBoundary onError={setFault}>{children}</ErrorBoundary>
        </NavigationRouteContext>
      </NavigationContext>
    );
    const modal = { label, onClose, children: content };
    useOpenModals.setState((open) => new Map(open).set(id, modal), true);
  }, [id, label, onClose, children, navigation, route]);
  useLayoutEffect(() => {
    // Otherwise the keyboard would go on typing into a field that is now covered.
    Keyboard.dismiss();
    return () => close(id);
  }, [id]);

  // A fault in the content belongs to the screen that opened it.
  if (fault) throw fault;
  return null;
}

function close(closing: string) {
  useOpenModals.setState((open) => new Map([...open].filter(([id]) => id !== closing)), true);
}

/** Draws the open modals over its children. Screen readers find only the uppermost. */
export function ModalHost({ children }: { children: ReactNode }) {
  const modals = [...useOpenModals()];
  return (
    <>
      <View collapsable={false} aria-hidden={modals.length > 0} style={styles.app}>
        {children}
      </View>
      {modals.map(([id, modal], index) => (
        <Layer key={id} {...modal} isCovered={index < modals.length - 1} />
      ))}
    </>
  );
}

function Layer({ label, onClose, isCovered, children }: ModalProps & { isCovered: boolean }) {
  useAndroidBack(onClose);
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <View
      role="dialog"
      aria-label={label}
      aria-hidden={isCovered}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
