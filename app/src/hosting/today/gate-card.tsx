import type { DiaryStay } from "@amrai/core/contract/diary";
import { dateInIndia, timeInIndia } from "@amrai/core/dates";
import type { Instant, IsoDate } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { occasionNames } from "@amrai/core/occasions";
import { t } from "@amrai/core/translate";
import { firstName, formatTime, howMany, keepDatesWhole } from "@amrai/core/wording";
import IndianRupee from "lucide-react-native/icons/indian-rupee";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Phone from "lucide-react-native/icons/phone";
import Users from "lucide-react-native/icons/users";
import Utensils from "lucide-react-native/icons/utensils";
import Wallet from "lucide-react-native/icons/wallet";
import { TeamDeposit } from "../../shared/deposit/team-deposit";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { Icon } from "../../ui/icon";
import type { Glyph } from "../../ui/icon";
import { openOutside } from "../../ui/share";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { Ticks } from "./ticks";
import { toPrepare } from "./to-prepare";

/** All that someone at the gate needs to know of a stay, in large type. */
export function GateCard({ stay, today }: { stay: DiaryStay; today: IsoDate }) {
  const { guestName, guestPhone, guests, visitors = 0, occasion, deposit = 0, balanceDue } = stay;
  // The heading above the card names the day, so a time on that day needs no date.
  const day = stay.checkIn < today ? today : stay.checkIn;
  const when = (instant: Instant) =>
    dateInIndia(new Date(instant)) === day
      ? formatTime(timeInIndia(new Date(instant)))
      : keepDatesWhole(formatInstant(instant));
  const preparations = toPrepare(stay);
  return (
    <Card role="group" aria-label={guestName} gap={4} padding={5}>
      <Stack>
        <Text variant="figure">{guestName}</Text>
        <Text color="muted">{stay.propertyName}</Text>
      </Stack>
      <Stack gap={3}>
        {stay.checkIn >= today && (
          <Fact icon={LogIn} label={t("Arrives|of a guest")} value={when(stay.startsAt)} />
        )}
        <Fact icon={LogOut} label={t("Leaves|of a guest")} value={when(stay.endsAt)} />
        {guests !== null && (
          <Fact
            icon={Users}
            label={t("How many|people")}
            value={
              visitors > 0
                ? t("{guests} people, {visitors} only for the day", { guests, visitors })
                : howMany.people(guests)
            }
          />
        )}
        {occasion ? (
          <Fact icon={PartyPopper} label={t("Occasion")} value={occasionNames[occasion]} />
        ) : null}
        {preparations.length > 0 && (
          <Fact icon={Utensils} label={t("To prepare")} value={preparations.join("\n")} />
        )}
        {deposit > 0 && (
          <Fact
            icon={Wallet}
            label={t("Deposit to take, and give back")}
            value={formatRupees(deposit)}
          />
        )}
        {balanceDue > 0 && (
          <Fact
            icon={IndianRupee}
            label={t("Balance to collect")}
            value={formatRupees(balanceDue)}
          />
        )}
      </Stack>
      {guestPhone !== null && (
        <Button
          icon={Phone}
          label={t("Call {name}", { name: firstName(guestName) })}
          onPress={() => openOutside(`tel:${guestPhone}`)}
        />
      )}
      {stay.checkIn <= today && <Ticks key={stay.id} stay={stay} />}
      {stay.kind === "booked" && stay.checkIn <= today && deposit > 0 && (
        <TeamDeposit bookingId={stay.id} deposit={deposit} />
      )}
    </Card>
  );
}

function Fact({ icon, label, value }: { icon: Glyph; label: string; value: string }) {
  return (
    <Row gap={4}>
      <Icon icon={icon} size={26} color="primary" />
      <Stack flex>
        <Text color="muted">{label}</Text>
        <Text variant="large">{value}</Text>
      </Stack>
    </Row>
  );
}
