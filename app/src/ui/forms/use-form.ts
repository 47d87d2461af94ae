import type { FieldErrors, Schema } from "@amrai/core/schema";
import { validate } from "@amrai/core/validate";
import { hashKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { set, useForm as useHookForm } from "react-hook-form";
import type { DefaultValues, FieldValues, Path, UseFormReturn } from "react-hook-form";
import { AccessibilityInfo } from "react-native";
import { ApiError, messageOf } from "../../api/api-error";
import { readDraft, writeDraft } from "./drafts";
import { belongsTo, errorsIn } from "./errors";

interface FormOptions<Values> {
  defaults: NoInfer<DefaultValues<Values>>;
  /**
   * Gets the values as the schema tidied them. Whatever it throws is shown in the form.
   * A form that changes a record saves only `edits`, the fields that the person changed, since
   * another device may have changed the rest while the form was open.
   */
  onSubmit: (values: NoInfer<Values>, edits: NoInfer<Partial<Values>>) => unknown;
  /** Keeps what was typed across Back and reloads, under this name, until it is sent. */
  draft?: string;
  /** Brings a draft back without saying so, where nobody could take it for saved, as in a search. */
  resumesSilently?: boolean;
  /** Fields that are never written to the device. */
  sensitive?: readonly NoInfer<keyof Values>[];
  /** Fields that count as changed when any one is, such as the two ends of a stay. */
  together?: readonly NoInfer<keyof Values & string>[];
}

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => Promise<void>;
  isEdited: (name: string) => boolean;
  /** Present while the form holds a draft from an earlier visit. */
  discardDraft: (() => void) | undefined;
  /** The fields now on screen, which show their own errors. Each has a function that goes to it. */
  shownFields: Map<string, () => void>;
}

/** A form checked by the same schema as the server checks it with. */
export function useForm<Values extends FieldValues>(
  schema: Schema<Values>,
  options: FormOptions<Values>,
): Form<Values> {
  const { onSubmit, draft, sensitive = [], together = [] } = options;
  const [saved] = useState(() => (draft ? (readDraft(draft) as object | undefined) : undefined));
  const [isResumed, setResumed] = useState(saved !== undefined && !options.resumesSilently);
  const [untouched] = useState<FieldValues>(options.defaults);
  const [shownFields] = useState(() => new Map<string, () => void>());
  // A save whose reply was lost may have gone through, so changing these back is an edit too.
  const [maybeSaved] = useState(() => new Set<string>());
  const form = useHookForm<Values>({
    defaultValues: Object.assign({}, options.defaults, saved),
    shouldFocusError: false,
    resolver(values) {
      const result = validate(schema, values);
      if (result.fields) return { values: {}, errors: nested(result.fields) };
      return { values: result.value, errors: {} };
    },
  });

  function isEdited(name: string) {
    if (maybeSaved.has(name)) return true;
    const values = form.getValues();
    const names = together.includes(name) ? together : [name];
    return names.some((each) => hashKey([values[each] ?? ""]) !== hashKey([untouched[each] ?? ""]));
  }

  // Only what was changed is kept, so that an old draft never undoes an edit made elsewhere.
  const keepDraft = useEffectEvent(() => {
    const kept = fieldsOf(form.getValues(), (name) => isEdited(name) && !sensitive.includes(name));
    const isEmpty = Object.keys(kept).length === 0;
    if (draft) writeDraft(draft, isEmpty ? undefined : kept);
    if (isEmpty) setResumed(false);
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => keepDraft() }),
    [subscribe],
  );

  function forgetDraft() {
    if (draft) writeDraft(draft, undefined);
    maybeSaved.clear();
    setResumed(false);
  }

  function discardDraft() {
    // A field that is reset to nothing goes back to its first value, which was the draft's.
    const blanks = Object.keys(saved ?? {}).filter((name) => untouched[name] === undefined);
    const emptied = Object.fromEntries(blanks.map((name) => [name, ""]));
    form.reset({ ...untouched, ...emptied } as DefaultValues<Values>);
    forgetDraft();
  }

  function showFirstError(tree: unknown) {
    const errors = errorsIn(tree);
    const errorAt = (name: string) => errors.find((error) => belongsTo(error, name));
    const [name = "", goThere] = [...shownFields].find(([shown]) => errorAt(shown)) ?? [];
    const first = errorAt(name) ?? errors[0];
    goThere?.();
    // A phone's screen reader says nothing when an alert appears, as a browser's does.
    if (first) AccessibilityInfo.announceForAccessibility(first.message);
  }

  const send = form.handleSubmit(async (values) => {
    // A field that was emptied may be missing from the tidied values, and is an edit all the same.
    const edited = Object.keys(form.getValues()).filter(isEdited);
    const edits = Object.fromEntries(edited.map((name) => [name, values[name]]));
    try {
      await onSubmit(values, edits as Partial<Values>);
      forgetDraft();
    } catch (error) {
      if (error instanceof ApiError && error.isTemporary)
        edited.forEach((name) => maybeSaved.add(name));
      const named = error instanceof ApiError ? error.fields : {};
      const fields = Object.keys(named).length > 0 ? named : { root: messageOf(error) };
      for (const [name, message] of Object.entries(fields)) {
        form.setError(name as Path<Values>, { message });
      }
      showFirstError(nested(fields));
      if (!(error instanceof ApiError)) console.error(error);
    }
  }, showFirstError);

  const sending = useRef<Promise<void>>(undefined);
  // The Enter key and a tap, or two taps, send once.
  const submit = () => (sending.current ??= send().finally(() => (sending.current = undefined)));

  return {
    ...form,
    submit,
    isEdited,
    shownFields,
    setFocus: (name) => shownFields.get(name)?.(),
    discardDraft: isResumed ? discardDraft : undefined,
  };
}

export function fieldsOf<T extends object>(values: T, isWanted: (name: string) => boolean) {
  const wanted = Object.entries(values).filter(([name]) => isWanted(name));
  return Object.fromEntries(wanted) as Partial<T>;
}

function nested(fields: FieldErrors) {
  const errors = {};
  for (const [path, message] of Object.entries(fields)) {
    set(errors, path || "form", { type: "validate", message });
  }
  return errors;
}
