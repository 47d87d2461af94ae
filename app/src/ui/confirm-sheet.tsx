import { t } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { messageOf } from "../api/api-error";
import { Button } from "./button";
import type { ButtonProps } from "./button";
import { Notice } from "./notice";
import { Sheet } from "./sheet";
import type { SheetProps } from "./sheet";
import { Text } from "./text";

interface ConfirmSheetProps extends Pick<SheetProps, "open" | "onClose" | "title" | "children"> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  disabled?: boolean;
  /** The sheet closes when this succeeds, and shows its error when it fails. */
  onConfirm: () => unknown;
  /** It has happened all the same, behind a lost reply or on another device, so the sheet closes. */
  isDone?: boolean;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  return props.open ? <Question {...props} /> : null;
}

interface ConfirmButtonProps extends Omit<ConfirmSheetProps, "open" | "onClose"> {
  button: ButtonProps;
}

/** A button that asks before it acts. */
export function ConfirmButton({ button, ...question }: ConfirmButtonProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setOpen(true)} />
      <ConfirmSheet {...question} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

function Question(props: ConfirmSheetProps) {
  const { onClose, title, message, isDone, cancelLabel = t("Not now") } = props;
  const confirm = useMutation({
    mutationFn: async () => await props.onConfirm(),
    onSuccess: () => onClose(),
  });
  useEffect(() => {
    if (isDone) onClose();
  }, [isDone, onClose]);
  const footer = (
    <>
      {confirm.error && <Notice tone="danger" message={messageOf(confirm.error)} />}
      <Button
        label={props.confirmLabel}
        variant={props.danger ? "danger" : "primary"}
        disabled={props.disabled}
        busy={confirm.isPending}
        onPress={confirm.mutate}
      />
      <Button small variant="quiet" label={cancelLabel} onPress={onClose} />
    </>
  );
  return (
    <Sheet open {...{ onClose, title, footer }}>
      {message !== undefined && <Text color="muted">{message}</Text>}
      {props.children}
    </Sheet>
  );
}
