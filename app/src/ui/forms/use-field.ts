import { use, useCallback, useEffect, useRef } from "react";
import { useController } from "react-hook-form";
import type { FieldValues, Path } from "react-hook-form";
import { ScrollerContext } from "../scroller-context";
import type { Measurable } from "../scroller-context";
import { errorsIn } from "./errors";
import type { Form } from "./use-form";

export interface FieldOf<Values extends FieldValues, Name extends Path<Values> = Path<Values>> {
  form: Form<Values>;
  name: Name;
}

type Control = Measurable & { focus: () => void };

/** The field's control takes `ref`, so that the form can lead the person to its error. */
export function useField<Values extends FieldValues, Name extends Path<Values>>({
  form: { control, shownFields },
  name,
}: FieldOf<Values, Name>) {
  const { field, fieldState } = useController({ control, name });
  const scroller = use(ScrollerContext);
  const shown = useRef<Control>(null);
  const ref = useCallback((view: Control | null) => {
    shown.current = view;
  }, []);
  const reveal = scroller?.reveal;
  useEffect(() => {
    shownFields.set(name, () => {
      shown.current?.focus();
      if (shown.current) reveal?.(shown.current);
    });
    return () => void shownFields.delete(name);
  }, [shownFields, name, reveal]);
  return { ...field, ref, error: errorsIn(fieldState.error)[0]?.message };
}
