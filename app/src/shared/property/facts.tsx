import type { KeyFact } from "@amrai/core/pages/farmhouse";
import Ban from "lucide-react-native/icons/ban";
import Drumstick from "lucide-react-native/icons/drumstick";
import Leaf from "lucide-react-native/icons/leaf";
import Music from "lucide-react-native/icons/music";
import PartyPopper from "lucide-react-native/icons/party-popper";
import PawPrint from "lucide-react-native/icons/paw-print";
import Undo from "lucide-react-native/icons/undo-2";
import Utensils from "lucide-react-native/icons/utensils";
import Wallet from "lucide-react-native/icons/wallet";
import Wine from "lucide-react-native/icons/wine";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../ui/icon";
import type { Glyph } from "../../ui/icon";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import type { ColorName } from "../../ui/theme";

const icons: Record<KeyFact["about"], Glyph> = {
  musicUntil: Music,
  alcohol: Wine,
  pets: PawPrint,
  deposit: Wallet,
  nonVegetarian: Drumstick,
  outsideCaterers: Utensils,
  occasions: PartyPopper,
  refund: Undo,
};

export function KeyFacts({ facts }: { facts: KeyFact[] }) {
  return (
    <Facts>
      {facts.map(({ about, text, isBarred }) =>
        isBarred ? (
          <Fact
            key={about}
            text={text}
            color="accent"
            icon={about === "nonVegetarian" ? Leaf : Ban}
          />
        ) : (
          <Fact key={about} text={text} color="primary" icon={icons[about]} />
        ),
      )}
    </Facts>
  );
}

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
