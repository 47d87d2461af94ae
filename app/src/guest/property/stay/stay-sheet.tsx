import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import type { StayPickerProps } from "../../../shared/stay/stay-choice";
import { Sheet } from "../../../ui/sheet";
import { StayPicker } from "./stay-picker";

interface StaySheetProps extends StayPickerProps {
  open: boolean;
  onClose: () => void;
  footer: ReactNode;
}

export function StaySheet({ open, onClose, footer, ...picker }: StaySheetProps) {
  return (
    <Sheet tall title={t("Dates and guests")} {...{ open, onClose, footer }}>
      <StayPicker {...picker} />
    </Sheet>
  );
}
