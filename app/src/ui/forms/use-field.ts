import { useEffect } from "react";
import { useController } from "react-hook-form";
import type { FieldValues, Path } from "react-hook-form";
import type { Form } from "./use-form";

export interface FieldOf<Values extends FieldValues, Name extends Path<Values> = Path<Values>> {
  form: Form<Values>;
  name: Name;
}

export function useField<Values extends FieldValues, Name extends Path<Values>>({
  form: { control, shownFields },
  name,
}: FieldOf<Values, Name>) {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return { ...field, error: errorsIn(fieldState.error)[0]?.message };
}

/** Each message in a tree of errors, with the dotted path that leads to it. */
export function errorsIn(tree: unknown, path = ""): { path: string; message: string }[] {
  if (typeof tree !== "object" || tree === null) return [];
  if ("message" in tree && typeof tree.message === "string") {
    return [{ path, message: tree.message }];
  }
  return Object.entries(tree).flatMap(([name, branch]) =>
    errorsIn(branch, path ? `${path}.${name}` : name),
  );
}
