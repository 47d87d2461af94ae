import { t } from "@amrai/core/translate";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { use, useEffect, useLayoutEffect, useRef, useState } from "react";
import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import type { TextInputProps } from "react-native";
import { Icon } from "../icon";
import type { Glyph } from "../icon";
import { ScrollerContext } from "../scroller-context";
import { Text } from "../text";
import { fonts, radius, space, useColors } from "../theme";
import { Touchable } from "../touchable";
import { Labelled } from "./field";
import type { LabelledProps } from "./field";

export interface InputProps extends TextInputProps, LabelledProps {
  label: string;
  /** For a search box, whose label only screen readers need. */
  hideLabel?: boolean;
  icon?: Glyph;
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled text box. In a form, use `TextField`. */
export function Input(props: InputProps) {
  const { label, hideLabel, hint, error, flex, icon, prefix, trailing, style, ...rest } = props;
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const { box, fit } = useAboveKeyboard(isFocused);
  const typing = useTyping(props);
  return (
    <Labelled label={hideLabel ? undefined : label} {...{ hint, error, flex }}>
      <View ref={box} style={[useBox(error, isFocused), Boolean(trailing) && styles.withTrailing]}>
        {icon && <Icon icon={icon} color="muted" />}
        {prefix !== undefined && (
          <Text color="muted" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={colors.muted}
          {...rest}
          {...typing}
          onFocus={(event) => {
            setFocused(true);
            rest.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            rest.onBlur?.(event);
          }}
          style={[
            styles.text,
            rest.multiline && styles.lines,
            { color: colors.text },
            style,
            rest.multiline && fit,
          ]}
        />
        {trailing}
      </View>
    </Labelled>
  );
}

/**
 * In a sheet, a new `value` can arrive one render after its keystroke. A phone would put the old
 * text back in between, which moves the cursor and breaks the word that the keyboard is composing.
 */
function useTyping({ value, onChangeText }: TextInputProps) {
  const [justTyped, setJustTyped] = useState<string>();
  useLayoutEffect(() => setJustTyped(undefined), [justTyped]);
  return {
    value: justTyped ?? value,
    onChangeText: (text: string) => {
      setJustTyped(text);
      onChangeText?.(text);
    },
  };
}

const linesHeight = 116;

/** Keeps a text box in view while it is typed in. One too tall for that scrolls its own text. */
function useAboveKeyboard(isFocused: boolean) {
  const { follow, room = Infinity } = use(ScrollerContext) ?? {};
  const box = useRef<View>(null);
  useEffect(
    () => (isFocused && box.current ? follow?.(box.current) : undefined),
    [isFocused, follow],
  );
  const isLimited = isFocused && room < Infinity;
  return {
    box,
    fit: isLimited && { minHeight: linesHeight, maxHeight: Math.max(linesHeight, room) },
  };
}

interface PickerButtonProps extends LabelledProps {
  label: string;
  text: string | undefined;
  placeholder?: string;
  icon?: Glyph;
  onPress: () => void;
  ref?: Ref<View>;
}

/** Looks like a text box, and opens a sheet to choose in. */
export function PickerButton(props: PickerButtonProps) {
  const { text, placeholder = t("Choose"), icon = ChevronDown, onPress, ref, ...labelled } = props;
  return (
    <Labelled {...labelled}>
      <Touchable
        ref={ref}
        aria-label={`${props.label}: ${text ?? placeholder}`}
        onPress={onPress}
        style={useBox(props.error, false)}
      >
        <Text flex color={text === undefined ? "muted" : "text"} numberOfLines={2}>
          {text ?? placeholder}
        </Text>
        <Icon icon={icon} size={18} color="muted" />
      </Touchable>
    </Labelled>
  );
}

function useBox(error: string | undefined, isFocused: boolean) {
  const colors = useColors();
  const calm = isFocused ? colors.primary : colors.outline;
  const borderColor = error === undefined ? calm : colors.danger;
  const boxShadow = isFocused ? `0 0 0 1px ${borderColor}` : undefined;
  return [styles.box, { borderColor, boxShadow, backgroundColor: colors.surface }];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space(2),
    minHeight: 52,
    paddingHorizontal: space(3.5),
    borderWidth: 1,
    borderRadius: radius.medium,
  },
  withTrailing: { paddingRight: space(1) },
  prefix: { flexShrink: 0, fontSize: 16 },
  text: {
    flex: 1,
    width: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: fonts.regular,
    // Safari zooms the page in on any smaller field.
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  lines: { minHeight: linesHeight, paddingVertical: space(3), textAlignVertical: "top" },
});
