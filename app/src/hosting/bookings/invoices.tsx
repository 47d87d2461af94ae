import { getHostInvoice, listHostInvoices } from "@amrai/core/contract/invoices";
import type { ReplyOf } from "@amrai/core/contract/route";
import { headsOf } from "@amrai/core/tax/documents";
import { withStateCode } from "@amrai/core/tax/gstin";
import { t } from "@amrai/core/translate";
import { useApiQuery } from "../../api/queries";
import { DocumentList } from "../../shared/tax/document-list";
import { AmountLines } from "../../ui/amount-lines";
import { Card } from "../../ui/card";
import { Divider } from "../../ui/divider";
import { Fold } from "../../ui/fold";
import { Labelled } from "../../ui/forms/field";
import { DetailRow } from "../../ui/list-row";
import { QueryView } from "../../ui/query-view";
import { Skeleton } from "../../ui/skeleton";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

export function Invoices({ bookingId }: { bookingId: string }) {
  const query = useApiQuery(listHostInvoices, { params: { id: bookingId } });
  const gist = query.data?.ownInvoice
    ? t("Send the guest your own tax invoice within 30 days of the stay.")
    : t("Amrai's invoices to you");
  return (
    <Fold title={t("Invoices")} gist={gist}>
      <QueryView query={query} skeleton={<Skeleton height={52} />}>
        {({ items, ownInvoice }) => (
          <>
            {ownInvoice && <OwnInvoice {...ownInvoice} />}
            {items.length > 0 ? (
              <DocumentList route={getHostInvoice} bookingId={bookingId} documents={items} />
            ) : (
              <Text color="muted">{t("We haven't invoiced you for this booking.")}</Text>
            )}
          </>
        )}
      </QueryView>
    </Fold>
  );
}

function OwnInvoice(invoice: NonNullable<ReplyOf<typeof listHostInvoices>["ownInvoice"]>) {
  const { billTo, sac, state, collectorGstin } = invoice;
  return (
    <Labelled label={t("For your invoice")}>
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
    </Labelled>
  );
}
