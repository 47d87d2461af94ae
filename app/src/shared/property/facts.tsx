import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../ui/icon";
import type { Glyph } from "../../ui/icon";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import type { ColorName } from "../../ui/theme";

/** Short facts stand in pairs, and a long one takes its own line. */
export function Facts({ children }: { children: ReactNode }) {
  return (
    <Row wrap role="list" style={styles.list}>
      {children}
    </Row>
  );
}

export function Fact(props: { icon: Glyph | undefined; color?: ColorName; text: string }) {
  return (
    <Row role="listitem" style={styles.fact}>
      <Icon icon={props.icon} color={props.color} />
      <Text variant="label" weight="regular">
        {props.text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { rowGap: space(3) },
  fact: {
    minWidth: "50%",
    maxWidth: "100%",
    alignItems: "flex-start",
    gap: space(2.5),
    paddingRight: space(2),
  },
});
