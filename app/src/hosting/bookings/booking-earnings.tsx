import type { HostBooking } from "@amrai/core/contract/earnings";
import { getHostInvoice, listHostInvoices } from "@amrai/core/contract/invoices";
import type { ReplyOf } from "@amrai/core/contract/route";
import type { Paise } from "@amrai/core/money";
import { headsOf } from "@amrai/core/tax/documents";
import { withStateCode } from "@amrai/core/tax/gstin";
import { nothingWithheld, transferOf, withheldLines } from "@amrai/core/tax/withholding";
import { t } from "@amrai/core/translate";
import { useApiQuery } from "../../api/queries";
import { DocumentList } from "../../shared/tax/document-list";
import { AmountLines } from "../../ui/amount-lines";
import { Card } from "../../ui/card";
import { Divider } from "../../ui/divider";
import { DetailRow } from "../../ui/list-row";
import { QueryView } from "../../ui/query-view";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { PayoutCard } from "./payout-card";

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
    <>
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
      {booking.invoiced && <Invoices bookingId={booking.id} />}
    </>
  );
}

function Invoices({ bookingId }: { bookingId: string }) {
  return (
    <QueryView query={useApiQuery(listHostInvoices, { params: { id: bookingId } })} skeleton={null}>
      {({ items, ownInvoice }) => (
        <>
          {ownInvoice && <OwnInvoice {...ownInvoice} />}
          {items.length > 0 && (
            <Section title={t("Amrai's invoices to you")}>
              <DocumentList route={getHostInvoice} bookingId={bookingId} documents={items} />
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}

function OwnInvoice(invoice: NonNullable<ReplyOf<typeof listHostInvoices>["ownInvoice"]>) {
  const { billTo, sac, state, collectorGstin } = invoice;
  return (
    <Section
      title={t("For your invoice")}
      hint={t("Send the guest your own tax invoice within 30 days of the stay.")}
    >
      <Card>
        <Stack>
          <Text selectable variant="strong">
            {billTo.companyName ?? billTo.name}
          </Text>
          <Text selectable variant="small" color="muted">
            {[billTo.address, billTo.state, billTo.gstin && `GSTIN ${billTo.gstin}`]
              .filter(Boolean)
              .join("\n")}
          </Text>
        </Stack>
        <DetailRow label={t("SAC")} value={sac} />
        <DetailRow label={t("Place of supply")} value={withStateCode(state)} />
        {collectorGstin !== null && <DetailRow label={t("Amrai's GSTIN")} value={collectorGstin} />}
        <Divider />
        <AmountLines
          lines={headsOf(invoice, state)}
          total={{ label: t("Invoice total"), amount: invoice.total }}
        />
      </Card>
    </Section>
  );
}
