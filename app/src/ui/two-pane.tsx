import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row, Stack } from "./stack";
import { useColors, useIsWide, widths } from "./theme";

interface TwoPaneProps {
  list: ReactNode;
  /** The chosen item, if any. On a phone it takes the list's place. */
  detail: ReactNode;
  /** Fills the second pane until something is chosen. */
  placeholder: ReactNode;
}

/** Both panes keep their place in the tree, so turning a tablet closes nothing that is open. */
export function TwoPane({ list, detail, placeholder }: TwoPaneProps) {
  const colors = useColors();
  const isWide = useIsWide();
  const isChosen = Boolean(detail);
  return (
    <Row flex align="stretch" style={styles.frame}>
      {(isWide || !isChosen) && (
        <Stack flex={!isWide} style={isWide && [styles.list, { borderColor: colors.border }]}>
          {list}
        </Stack>
      )}
      {(isWide || isChosen) && <Stack flex>{isChosen ? detail : placeholder}</Stack>}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", maxWidth: widths.wide, alignSelf: "center" },
  list: { width: 400, borderRightWidth: 1 },
});
