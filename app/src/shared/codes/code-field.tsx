import { digitsIn } from "@amrai/core/typing";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet, TextInput } from "react-native";
import { Labelled } from "../../ui/forms/field";
import { useField } from "../../ui/forms/use-field";
import type { FieldOf } from "../../ui/forms/use-field";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, useColors } from "../../ui/theme";

const codeLength = 6;
/** Android reads plain `transparent`, which is zero, as no colour given. */
const clear = "#FFFFFF00";

interface CodeFieldProps {
  label: string;
  /** False for the second of two on a screen. */
  autoFocus?: boolean;
  onComplete?: () => unknown;
}

/** Six boxes over one real text box, so that pasting and the phone's autofill work as usual. */
export function CodeField<Values extends FieldValues>(props: FieldOf<Values> & CodeFieldProps) {
  const { value, onChange, ref, error } = useField(props);
  const [isFocused, setFocused] = useState(false);
  const code: string = value ?? "";

  function type(text: string) {
    const digits = digitsIn(text);
    // Typing on after a full code, which was wrong, starts another.
    const isAnother = code.length === codeLength && digits.length > codeLength;
    const next = digits.slice(isAnother ? codeLength : 0).slice(0, codeLength);
    if (next === code) return;
    onChange(next);
    if (next.length === codeLength) props.onComplete?.();
  }

  return (
    <Labelled label={props.label} error={error}>
      <Stack>
        <Row aria-hidden gap={2}>
          {Array.from({ length: codeLength }, (_, place) => (
            <DigitBox
              key={place}
              digit={code[place]}
              isNext={isFocused && place === Math.min(code.length, codeLength - 1)}
              isWrong={error !== undefined}
            />
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={props.label}
          aria-invalid={error !== undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus={props.autoFocus ?? true}
          caretHidden
          selectionColor={clear}
          value={code}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={props.form.submit}
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </Stack>
    </Labelled>
  );
}

function DigitBox(props: { digit?: string; isNext: boolean; isWrong: boolean }) {
  const colors = useColors();
  const calm = props.isNext ? colors.primary : colors.outline;
  const borderColor = props.isWrong ? colors.danger : calm;
  const boxShadow = props.isNext ? `0 0 0 1px ${borderColor}` : undefined;
  return (
    <Stack
      flex
      align="center"
      justify="center"
      style={[styles.box, { borderColor, boxShadow, backgroundColor: colors.surface }]}
    >
      <Text variant="figure" maxFontSizeMultiplier={1.4}>
        {props.digit}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 60, borderWidth: 1, borderRadius: radius.medium },
  unseen: { color: clear, fontSize: 16, outlineWidth: 0, outlineStyle: "solid" },
});
