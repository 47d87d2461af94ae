import type { FieldErrors, Schema } from "@amrai/core/schema";
import { validate } from "@amrai/core/validate";
import { hashKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { set, useForm as useHookForm } from "react-hook-form";
import type { DefaultValues, FieldValues, Path, UseFormReturn } from "react-hook-form";
import { ApiError, messageOf } from "../../api/api-error";
import { readDraft, writeDraft } from "./drafts";

interface FormOptions<Values> {
  defaults: NoInfer<DefaultValues<Values>>;
  /** Gets the values as the schema tidied them. Whatever it throws is shown in the form. */
  onSubmit: (values: NoInfer<Values>) => unknown;
  /** Keeps what was typed across Back and reloads, under this name, until it is sent. */
  draft?: string;
  /** Fields that are never written to the device. */
  sensitive?: readonly NoInfer<keyof Values>[];
  /** Fields that a draft keeps all or none of, such as the two ends of a stay. */
  together?: readonly NoInfer<keyof Values & string>[];
}

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => Promise<void>;
  /** The fields now on screen, which show their own errors. */
  shownFields: Set<string>;
}

/** A form checked by the same schema as the server checks it with. */
export function useForm<Values extends FieldValues>(
  schema: Schema<Values>,
  { defaults, onSubmit, draft, sensitive = [], together = [] }: FormOptions<Values>,
): Form<Values> {
  const [saved] = useState(() => (draft ? (readDraft(draft) as object | undefined) : undefined));
  const [untouched] = useState<FieldValues>(defaults);
  const [shownFields] = useState(() => new Set<string>());
  const form = useHookForm<Values>({
    defaultValues: Object.assign({}, defaults, saved),
    resolver(values) {
      const result = validate(schema, values);
      if (result.fields) return { values: {}, errors: nested(result.fields) };
      return { values: result.value, errors: {} };
    },
  });

  // Only what was changed is kept, so that an old draft never undoes an edit made elsewhere.
  const keepDraft = useEffectEvent(({ values }: { values: Values }) => {
    const isChanged = (name: string) => hashKey([values[name]]) !== hashKey([untouched[name]]);
    const changed = Object.entries(values).filter(
      ([name]) =>
        !sensitive.includes(name) && (together.includes(name) ? together : [name]).some(isChanged),
    );
    if (draft) writeDraft(draft, changed.length > 0 ? Object.fromEntries(changed) : undefined);
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => keepDraft(state) }),
    [subscribe],
  );

  const send = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
      if (draft) writeDraft(draft, undefined);
    } catch (error) {
      const fields = Object.entries(error instanceof ApiError ? error.fields : {});
      for (const [name, message] of fields.reverse()) {
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      }
      if (fields.length === 0) form.setError("root", { message: messageOf(error) });
      if (!(error instanceof ApiError)) console.error(error);
    }
  });

  const sending = useRef<Promise<void>>(undefined);
  // The Enter key and a tap, or two taps, send once.
  const submit = () => (sending.current ??= send().finally(() => (sending.current = undefined)));

  return { ...form, submit, shownFields };
}

function nested(fields: FieldErrors) {
  const errors = {};
  for (const [path, message] of Object.entries(fields)) {
    set(errors, path || "form", { type: "validate", message });
  }
  return errors;
}
