import type { PartyRules } from "@amrai/core/contract/terms";
import { formatRupees } from "@amrai/core/money";
import { formatTime } from "@amrai/core/wording";
import Check from "lucide-react-native/icons/check";
import Drumstick from "lucide-react-native/icons/drumstick";
import Music from "lucide-react-native/icons/music";
import PawPrint from "lucide-react-native/icons/paw-print";
import Utensils from "lucide-react-native/icons/utensils";
import Wallet from "lucide-react-native/icons/wallet";
import Wine from "lucide-react-native/icons/wine";
import X from "lucide-react-native/icons/x";
import { Icon } from "../../ui/icon";
import type { Glyph } from "../../ui/icon";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

const permissions = [
  { rule: "alcohol", icon: Wine, yes: "Alcohol allowed", no: "No alcohol" },
  {
    rule: "nonVegetarian",
    icon: Drumstick,
    yes: "Non-vegetarian food allowed",
    no: "No non-vegetarian food",
  },
  {
    rule: "outsideCaterers",
    icon: Utensils,
    yes: "Outside caterers allowed",
    no: "No outside caterers",
  },
  { rule: "pets", icon: PawPrint, yes: "Pets allowed", no: "No pets" },
] as const;

export function PartyRuleFacts({ rules }: { rules: PartyRules }) {
  const { musicUntil, deposit } = rules;
  return (
    <Stack role="list" gap={3}>
      <Fact icon={Music} allowed={musicUntil !== null}>
        {musicUntil ? `Music until ${formatTime(musicUntil)}` : "No music"}
      </Fact>
      {permissions.map(({ rule, icon, yes, no }) => (
        <Fact key={rule} icon={icon} allowed={rules[rule]}>
          {rules[rule] ? yes : no}
        </Fact>
      ))}
      <Fact icon={Wallet} allowed={deposit ? undefined : true}>
        {deposit ? `${formatRupees(deposit)} deposit, taken at the property` : "No deposit"}
      </Fact>
    </Stack>
  );
}

function Fact({ icon, allowed, children }: { icon: Glyph; allowed?: boolean; children: string }) {
  return (
    <Row role="listitem" gap={3}>
      <Icon icon={icon} size={22} />
      <Text flex>{children}</Text>
      {allowed !== undefined && (
        <Icon icon={allowed ? Check : X} size={18} color={allowed ? "primary" : "accent"} />
      )}
    </Row>
  );
}
