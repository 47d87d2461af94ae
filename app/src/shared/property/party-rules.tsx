import type { PartyRules } from "@amrai/core/contract/terms";
import { partyFacts } from "@amrai/core/pages/farmhouse";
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
import type { Glyph } from "../../ui/icon";
import { Fact, Facts } from "./facts";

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

export const PartyRuleFacts = ({ rules }: { rules: PartyRules }) => (
  <KeyFacts facts={partyFacts(rules)} />
);
