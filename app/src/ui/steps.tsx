import { StyleSheet, View } from "react-native";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { radius, space, useColors } from "./theme";
import type { ColorName } from "./theme";

export interface Step {
  title: string;
  detail?: string;
  color?: ColorName;
  /** Drawn hollow, as something still to come. */
  isAhead?: boolean;
}

/** Moments in order, strung on one line. */
export function Steps({ steps }: { steps: readonly Step[] }) {
  const colors = useColors();
  return (
    <Stack role="list">
      {steps.map(({ title, detail, color = "primary", isAhead }, index) => {
        const isLast = index === steps.length - 1;
        const ink = colors[isAhead ? "outline" : color];
        return (
          <Row key={index} role="listitem" gap={3.5} align="stretch">
            <Stack align="center">
              <View
                style={[styles.dot, { borderColor: ink }, !isAhead && { backgroundColor: ink }]}
              />
              {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </Stack>
            <Stack flex style={!isLast && styles.spaced}>
              <Text weight="medium" color={isAhead ? "muted" : "text"}>
                {title}
              </Text>
              {detail !== undefined && (
                <Text variant="small" color="muted">
                  {detail}
                </Text>
              )}
            </Stack>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, marginTop: 6, borderWidth: 2, borderRadius: radius.round },
  line: { flex: 1, width: 2, marginTop: 4, marginBottom: -2 },
  spaced: { paddingBottom: space(4) },
});
