import { t } from "@amrai/core/translate";
import { digitsIn } from "@amrai/core/typing";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { IconButton } from "./button";
import { ListRow } from "./list-row";
import { Row } from "./stack";
import { fonts, touchSize, useColors } from "./theme";

export interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

/** A count. It can be typed too, since nobody wants forty taps for a party of forty. */
export function Stepper({ label, hint, value, onChange, min = 0, max = 999 }: StepperProps) {
  const colors = useColors();
  const [typed, setTyped] = useState<string>();
  const change = (count: number) => onChange(Math.min(max, Math.max(min, count)));
  const type = (text: string) => {
    const digits = digitsIn(text);
    setTyped(Number(digits) > max ? String(max) : digits);
    if (digits) change(Number(digits));
  };
  const step = (by: number) => {
    setTyped(undefined);
    change(value + by);
  };
  const controls = (
    <Row>
      <IconButton
        icon={Minus}
        variant="outlined"
        label={t("Decrease {name}", { name: label.toLowerCase() })}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={typed ?? String(value)}
        onChangeText={type}
        onBlur={() => setTyped(undefined)}
        style={[styles.count, { color: colors.text }]}
      />
      <IconButton
        icon={Plus}
        variant="outlined"
        label={t("Increase {name}", { name: label.toLowerCase() })}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
  return <ListRow title={label} subtitle={hint} trailing={controls} />;
}

const styles = StyleSheet.create({
  count: {
    width: touchSize,
    height: touchSize,
    padding: 0,
    textAlign: "center",
    fontFamily: fonts.medium,
    fontSize: 16,
  },
});
