import type { ReactNode } from "react";
import type { FieldValues, Path, PathValue } from "react-hook-form";
import { View } from "react-native";
import { Stack } from "../stack";
import { Text } from "../text";
import { useField } from "./use-field";
import type { FieldOf } from "./use-field";

export interface LabelledProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Shares its row with another field. */
  flex?: boolean;
}

interface FieldProps<Values extends FieldValues, Name extends Path<Values>>
  extends FieldOf<Values, Name>, LabelledProps {
  children: (control: {
    value: PathValue<Values, Name>;
    onChange: (value: PathValue<Values, Name>) => void;
  }) => ReactNode;
}

/** Ties any control that has `value` and `onChange` to a form, with its error beneath. */
export function Field<Values extends FieldValues, Name extends Path<Values>>(
  props: FieldProps<Values, Name>,
) {
  const { value, onChange, error, ref } = useField(props);
  return (
    <View ref={ref} tabIndex={-1} style={{ flex: props.flex ? 1 : undefined, outlineWidth: 0 }}>
      <Labelled label={props.label} hint={props.hint} error={error}>
        {props.children({ value, onChange })}
      </Labelled>
    </View>
  );
}

export function Labelled(props: LabelledProps & { children: ReactNode }) {
  const { label, hint, error, flex, children } = props;
  return (
    <Stack gap={1.5} flex={flex} style={flex && { alignSelf: "flex-start" }}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
