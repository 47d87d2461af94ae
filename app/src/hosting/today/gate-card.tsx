import { getToday, setTick, ticks } from "@amrai/core/contract/diary";
import type { DiaryStay, Tick } from "@amrai/core/contract/diary";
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
import { ActivityIndicator, StyleSheet } from "react-native";
import { useApiMutation } from "../../api/queries";
import { tickNames } from "../../shared/booking/tick-names";
import { toPrepare } from "../../shared/booking/to-prepare";
import { TeamDeposit } from "../../shared/deposit/team-deposit";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { Icon } from "../../ui/icon";
import type { Glyph } from "../../ui/icon";
import { openOutside } from "../../ui/share";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, space, useColors } from "../../ui/theme";
import { TickBox } from "../../ui/toggles";
import { Touchable } from "../../ui/touchable";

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
      {stay.checkIn <= today && <Ticks stay={stay} />}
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

function Ticks({ stay }: { stay: DiaryStay }) {
  return (
    <Stack gap={2}>
      {ticks.map((tick) => (
        <TickRow key={tick} stay={stay} tick={tick} />
      ))}
    </Stack>
  );
}

/** It shows as ticked only once the server has it, so a tap with no signal never looks saved. */
function TickRow({ stay, tick }: { stay: DiaryStay; tick: Tick }) {
  const colors = useColors();
  const save = useApiMutation(setTick, { refreshes: [getToday] });
  const made = stay.ticks?.find((each) => each.tick === tick);
  const isDone = made !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-label={tickNames[tick]}
      aria-checked={isDone}
      disabled={save.isPending}
      onPress={() => save.mutate({ params: { id: stay.id, tick }, body: { done: !isDone } })}
      style={[styles.row, { backgroundColor: isDone ? colors.primarySoft : colors.sunken }]}
    >
      {save.isPending ? (
        <ActivityIndicator aria-hidden size={24} color={colors.primary} />
      ) : (
        <TickBox ticked={isDone} />
      )}
      <Stack flex>
        <Text variant="large">{tickNames[tick]}</Text>
        {made && <Text variant="small">{`${made.by} · ${formatInstant(made.at)}`}</Text>}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space(4),
    minHeight: 64,
    paddingHorizontal: space(4),
    paddingVertical: space(1.5),
    borderRadius: radius.medium,
  },
});
