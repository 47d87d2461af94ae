import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { Button } from "./button";
import type { ButtonProps } from "./button";
import { Drawing } from "./drawings/drawing";
import type { DrawingName } from "./drawings/drawing";
import { Stack } from "./stack";
import { Text } from "./text";
import { space } from "./theme";

interface EmptyStateProps {
  drawing: DrawingName;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Centred, with no word left alone on a last line. */
const evenLines = {
  align: "center",
  textBreakStrategy: "balanced",
  lineBreakStrategyIOS: "push-out",
  style: Platform.select<object>({ web: { textWrap: "balance" } }),
} as const;

export function EmptyState({ drawing, title, message, action, children }: EmptyStateProps) {
  return (
    <Stack gap={5} align="center" justify="center" style={styles.frame}>
      <Drawing name={drawing} />
      <Stack gap={1.5} style={styles.words}>
        <Text variant="heading" {...evenLines}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" {...evenLines}>
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingVertical: space(10) },
  words: { maxWidth: 320 },
});
