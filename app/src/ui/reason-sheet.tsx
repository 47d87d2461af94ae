import { reason } from "@amrai/core/fields";
import { object } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { Chip } from "./chips";
import { SubmitButton } from "./forms/submit-button";
import { TextField } from "./forms/text-field";
import { useForm } from "./forms/use-form";
import { Sheet } from "./sheet";
import type { SheetProps } from "./sheet";
import { Row } from "./stack";
import { Text } from "./text";
import { space } from "./theme";

interface ReasonSheetProps extends Pick<SheetProps, "open" | "onClose" | "title" | "children"> {
  message?: string;
  /** Under the field: who will read it. */
  hint?: string;
  /** Common reasons, which fill the field in one tap. */
  suggestions?: readonly string[];
  /** Keeps what was typed across a reload, under this name. */
  draft?: string;
  confirmLabel: string;
  danger?: boolean;
  /** The sheet closes when this succeeds, and shows its error when it fails. */
  onConfirm: (reason: string) => Promise<unknown>;
}

const schema = object({ reason });

/** Asks why, before a rejection, a cancellation or a step by staff. */
export function ReasonSheet(props: ReasonSheetProps) {
  const { open, onClose, title, message, hint, suggestions, draft } = props;
  const form = useForm(schema, {
    defaults: { reason: "" },
    draft,
    async onSubmit(values) {
      await props.onConfirm(values.reason);
      form.reset({ reason: "" });
      onClose();
    },
  });
  const variant = props.danger ? "danger" : "primary";
  const footer = <SubmitButton form={form} label={props.confirmLabel} variant={variant} />;
  return (
    <Sheet {...{ open, onClose, title, footer }}>
      {message !== undefined && <Text color="muted">{message}</Text>}
      {props.children}
      {suggestions && (
        <Row wrap style={{ columnGap: space(2) }}>
          {suggestions.map((text) => (
            <Chip
              key={text}
              label={text}
              onPress={() => form.setValue("reason", text, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <TextField form={form} name="reason" label={t("Reason")} hint={hint} multiline />
    </Sheet>
  );
}
