import { getCaseInvoice } from "@amrai/core/contract/invoices";
import { bookingSubject, ownCaseMessage } from "@amrai/core/contract/staff";
import type { BookingCase } from "@amrai/core/contract/staff";
import { formatPhone } from "@amrai/core/phone";
import { policyNames } from "@amrai/core/refunds";
import { counted } from "@amrai/core/wording";
import { BalanceCard } from "../../shared/booking/balance-card";
import { StatusPill } from "../../shared/booking/status-pill";
import { Timeline } from "../../shared/booking/timeline";
import { BeforeAndAfter } from "../../shared/changes/change-summary";
import { DepositCard } from "../../shared/deposit/deposit-card";
import { ProblemCard } from "../../shared/problems/problem-card";
import { PlaceSummary } from "../../shared/property/place-summary";
import { describeDates, describeParty } from "../../shared/stay/describe-stay";
import { DocumentList } from "../../shared/tax/document-list";
import { AmountLines } from "../../ui/amount-lines";
import { Avatar } from "../../ui/avatar";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { Divided } from "../../ui/divider";
import { Fold } from "../../ui/fold";
import { Notice } from "../../ui/notice";
import { Pill } from "../../ui/pill";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Stars } from "../../ui/stars";
import { Text } from "../../ui/text";
import { ActionButtons } from "./action-buttons";
import { AttentionCard } from "./attention-card";
import { CaseLink, ThreadLink } from "./case-link";
import { Disputes } from "./disputes";
import { LogEntry } from "./log-entry";
import { StaffRefund } from "./staff-refund";
import { Transfers } from "./transfers";

const changeWaits = {
  awaiting_payment: "It awaits the guest's payment",
  awaiting_owner: "It awaits the owner's answer",
  awaiting_guest: "It awaits the guest's answer",
};

export function BookingDetails({ booking }: { booking: BookingCase }) {
  const { guest, owner, change, review, decisions, problems = [] } = booking;
  const detail = `${describeDates(booking)}\n${booking.reference} · ${describeParty(booking)}`;
  return (
    <Stack gap={6}>
      <PlaceSummary photo={booking.cover} name={booking.propertyName} detail={detail}>
        <StatusPill status={booking.status} />
      </PlaceSummary>
      {booking.isOwnCase && <Notice message={ownCaseMessage} />}
      {booking.disputes.length > 0 && <Disputes {...booking} />}
      {decisions.length > 0 && (
        <Section title="To settle">
          {decisions.map((item) => (
            <AttentionCard key={item.id} item={item} />
          ))}
        </Section>
      )}
      {problems.length > 0 && (
        <Section title="Problems">
          {problems.map((problem) => (
            <ProblemCard key={problem.id} problem={problem}>
              {problem.threadId !== null && !booking.isOwnCase && (
                <ThreadLink isProblem id={problem.threadId} />
              )}
            </ProblemCard>
          ))}
        </Section>
      )}
      {change && (
        <Section title="An open change" hint={changeWaits[change.status]}>
          <BeforeAndAfter change={change} />
        </Section>
      )}
      <Section title="People">
        <Person {...guest} part="Guest" phone={booking.contactPhone ?? guest.phone} />
        <Person {...owner} part="Owner" listingPhone={booking.listingPhone} />
        <CaseLink label="Open the listing" listing={booking.propertyId} />
      </Section>
      <Section title="Money" hint={`${policyNames[booking.policy]} cancellation policy`}>
        <AmountLines lines={booking.lines} total={{ label: "Total", amount: booking.total }} />
        <BalanceCard
          {...booking}
          dueAt={booking.balanceDueAt}
          note="If it isn't paid by then, the booking is cancelled under its policy."
        />
        <Transfers booking={booking} />
        <DepositCard record={booking.deposit} />
      </Section>
      {review && <Review review={review} subject={bookingSubject(booking)} />}
      {!booking.isOwnCase && <StaffRefund booking={booking} />}
      <Records booking={booking} />
    </Stack>
  );
}

type PersonProps = BookingCase["guest"] & { part: string; listingPhone?: string | null };

function Person({ name, email, phone, part, listingPhone }: PersonProps) {
  const ways = [
    email,
    phone && formatPhone(phone),
    listingPhone && listingPhone !== phone && `${formatPhone(listingPhone)} at the property`,
  ];
  return (
    <Row gap={3} align="flex-start">
      <Avatar name={name} />
      <Stack flex>
        <Text variant="caption" color="muted">
          {part}
        </Text>
        <Text weight="medium">{name}</Text>
        <Text selectable variant="small" color="muted">
          {ways.filter(Boolean).join("\n")}
        </Text>
      </Stack>
    </Row>
  );
}

function Review({
  review,
  subject,
}: {
  review: NonNullable<BookingCase["review"]>;
  subject: string;
}) {
  return (
    <Section title="Review" action={review.hidden && <Pill label="Hidden" tone="danger" />}>
      <Stars value={review.stars} />
      <Text selectable>{review.text}</Text>
      {review.reply !== null && (
        <Card tone="neutral" gap={0.5} padding={3}>
          <Text variant="small" weight="bold">
            {review.replyHidden ? "The host's reply, hidden" : "The host's reply"}
          </Text>
          <Text selectable variant="small">
            {review.reply}
          </Text>
        </Card>
      )}
      <ActionButtons actions={review.actions} subject={subject} />
    </Section>
  );
}

/** What staff seldom need is folded. What colleagues did is not, since it bears on the next step. */
function Records({ booking }: { booking: BookingCase }) {
  const { id, createdAt, ledger, log, documents = [] } = booking;
  return (
    <Divided gap={4}>
      <Fold title="Timeline" gist={`Booked on ${formatInstant(createdAt)}`}>
        <Timeline {...booking} />
      </Fold>
      {documents.length > 0 && (
        <Fold title="Receipts and invoices" gist={counted(documents.length, "document")}>
          <DocumentList route={getCaseInvoice} bookingId={id} documents={documents} />
        </Fold>
      )}
      {ledger.length > 0 && (
        <Fold title="Ledger" gist="Each debit and credit">
          <AmountLines lines={ledger.map(ledgerLine)} />
        </Fold>
      )}
      {log.length > 0 && (
        <Section title="What staff did">
          {log.map((entry) => (
            <LogEntry key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
    </Divided>
  );
}

function ledgerLine(entry: BookingCase["ledger"][number]) {
  const { name, amount, debit, credit, bankReference, postedAt } = entry;
  const reference = bankReference === null ? "" : `\nBank reference ${bankReference}`;
  return {
    label: name,
    amount,
    hint: `Debit: ${debit}\nCredit: ${credit}\n${formatInstant(postedAt)}${reference}`,
  };
}
