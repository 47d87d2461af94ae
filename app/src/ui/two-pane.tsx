import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Loadable } from "./query-view";
import { Row, Stack } from "./stack";
import { gutter, radius, space, useColors, useIsWide, widths } from "./theme";

export interface TwoPaneProps {
  /** What the list shows. If it is empty or has failed, there is nothing to choose and one pane. */
  query: Loadable<{ items: readonly unknown[] }>;
  list: ReactNode;
  /** The chosen item, if any. On a phone it takes the list's place. */
  detail: ReactNode;
  /** Fills the second pane until something is chosen. Without one, the list has the whole width. */
  placeholder?: ReactNode;
}

export const listPaneWidth = 400;

/** Both panes keep their place in the tree, so turning a tablet closes nothing that is open. */
export function TwoPane({ query, list, detail, placeholder }: TwoPaneProps) {
  const colors = useColors();
  const isChosen = Boolean(detail);
  const hasChoices = Boolean(query.data?.items.length);
  const isLoading = !query.data && !query.error;
  const awaitsChoice = Boolean(placeholder) && (hasChoices || isLoading);
  const isSplit = useIsWide() && (isChosen || awaitsChoice);
  return (
    <Row flex align="stretch" style={styles.frame}>
      {(isSplit || !isChosen) && (
        <Stack flex={!isSplit} style={isSplit && styles.list}>
          {list}
        </Stack>
      )}
      {(isSplit || isChosen) && (
        <Stack flex style={isSplit && [styles.detail, { borderColor: colors.border }]}>
          {isChosen ? detail : hasChoices && placeholder}
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", maxWidth: widths.wide, alignSelf: "center" },
  list: { width: listPaneWidth },
  // Its edge gives a bar at the bottom somewhere to end, however wide the window is.
  detail: {
    marginTop: space(2),
    marginRight: gutter,
    marginBottom: gutter,
    paddingTop: space(3),
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radius.large,
  },
});
