import type { HostBooking } from "@amrai/core/contract/earnings";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { nothingWithheld, transferOf, withheldLines } from "@amrai/core/tax/withholding";
import { t, translated } from "@amrai/core/translate";
import { useNav } from "../../navigation/use-nav";
import { AmountLines } from "../../ui/amount-lines";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { DetailRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { PayoutPill } from "./payout-pill";

export function BookingEarnings({
  booking,
  ownerPayout,
}: {
  booking: HostBooking;
  ownerPayout: Paise;
}) {
  const { withheld = nothingWithheld } = booking;
  const taxes = withheldLines(withheld);
  return (
    <Section title={t("Your earnings")}>
      <AmountLines
        lines={booking.earningLines}
        total={{ label: t("You earn"), amount: ownerPayout }}
      />
      {taxes.length > 0 && (
        <AmountLines
          lines={taxes}
          total={{
            label: t("For your bank"),
            amount: transferOf(ownerPayout, withheld),
            color: "primary",
          }}
        />
      )}
      <PayoutCard booking={booking} />
    </Section>
  );
}

const explanations = translated(() => ({
  staff: t("Our staff are holding this payout while they look into the stay."),
  problem: t("The guest has reported a problem, so this payout waits for our decision."),
  suspension: t("We are holding this payout while the listing is suspended."),
  dispute: t(
    "The guest has disputed their payment, so we are holding this payout until their bank decides.",
  ),
  unexplained_refund: t(
    "Money went back to the guest, and our staff are deciding whether that changes your share.",
  ),
  bank_details: t("This payout leaves once we have verified your bank details."),
  scheduled: t("It leaves for your bank within a day."),
  processing: t("It usually arrives within minutes, and can take three working days."),
  paid: undefined,
  failed: t("The money is safe, and we will try again."),
  reversed: t("Your bank sent it back. The money is safe, and we will try again."),
}));

function PayoutCard({ booking }: { booking: HostBooking }) {
  const nav = useNav();
  const { payout, ownerPayout = 0, cancelledBy } = booking;
  if (!payout) {
    const when = cancelledBy
      ? t("We pay your bank on the day after check-in.")
      : t("We pay your bank on the day after check-out.");
    return (
      ownerPayout > 0 && (
        <Text variant="small" color="muted">
          {when}
        </Text>
      )
    );
  }
  const state = payout.stops[0] ?? payout.waitingFor ?? payout.status;
  const explanation = explanations[state];
  return (
    <Card gap={2}>
      <Row gap={2} wrap justify="space-between">
        <PayoutPill status={payout.status} held={payout.stops.length > 0} />
        <Text variant="strong">{formatRupees(payout.amount)}</Text>
      </Row>
      {explanation !== undefined && (
        <Text variant="small" color="muted">
          {explanation}
        </Text>
      )}
      {["bank_details", "failed", "reversed"].includes(state) && (
        <Button variant="link" label={t("Check your bank details")} onPress={() => nav.go("Kyc")} />
      )}
      {payout.deducted > 0 && (
        <DetailRow label={t("Kept for what you owed")} value={formatRupees(payout.deducted)} />
      )}
      {payout.afterDebt !== null && (
        <DetailRow label={t("After what you owe")} value={formatRupees(payout.afterDebt)} />
      )}
      {payout.paidAt && (
        <DetailRow label={t("Sent|of money")} value={formatInstant(payout.paidAt)} />
      )}
      {payout.bankReference !== null && (
        <Stack>
          <Text color="muted">{t("Bank reference")}</Text>
          <Text selectable weight="medium">
            {payout.bankReference}
          </Text>
        </Stack>
      )}
    </Card>
  );
}
