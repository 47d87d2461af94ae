import type { ReactNode } from "react";
import { Row, Stack } from "./stack";
import { useColors, useIsWide, widths } from "./theme";

interface TwoPaneProps {
  list: ReactNode;
  /** The chosen item, if any. On a phone it takes the list's place. */
  detail: ReactNode;
  /** Fills the second pane until something is chosen. */
  placeholder: ReactNode;
}

export function TwoPane({ list, detail, placeholder }: TwoPaneProps) {
  const colors = useColors();
  const isChosen = Boolean(detail);
  if (!useIsWide()) return isChosen ? detail : list;
  return (
    <Row flex align="stretch" style={{ width: "100%", maxWidth: widths.wide, alignSelf: "center" }}>
      <Stack style={{ width: 400, borderRightWidth: 1, borderColor: colors.border }}>{list}</Stack>
      <Stack flex>{isChosen ? detail : placeholder}</Stack>
    </Row>
  );
}
