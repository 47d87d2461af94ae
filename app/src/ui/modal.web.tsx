import { createContext, use, useEffect, useState } from "react";
import { Modal as Dialog } from "react-native";
import type { ModalProps } from "./modal";

/** Tells the modal beneath that another covers it, so that screen readers pass over it. */
const Cover = createContext<((isCovered: boolean) => void) | undefined>(undefined);

export function Modal({ label, onClose, children }: ModalProps) {
  const [isCovered, setCovered] = useState(false);
  const coverBeneath = use(Cover);
  useEffect(() => {
    coverBeneath?.(true);
    return () => coverBeneath?.(false);
  }, [coverBeneath]);
  return (
    <Dialog transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onClose}>
      <Cover value={setCovered}>{children}</Cover>
    </Dialog>
  );
}
