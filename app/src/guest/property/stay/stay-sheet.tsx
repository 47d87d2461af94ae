import type { ReactNode } from "react";
import { Sheet } from "../../../ui/sheet";
import { StayPicker } from "./stay-picker";
import type { StayPickerProps } from "./stay-picker";

interface StaySheetProps extends StayPickerProps {
  open: boolean;
  onClose: () => void;
  footer: ReactNode;
}

export function StaySheet({ open, onClose, footer, ...picker }: StaySheetProps) {
  return (
    <Sheet tall title="Dates and guests" {...{ open, onClose, footer }}>
      <StayPicker {...picker} />
    </Sheet>
  );
}
