import { getInvoice, listInvoices } from "@amrai/core/contract/invoices";
import { t } from "@amrai/core/translate";
import { useApiQuery } from "../../api/queries";
import { DocumentList } from "../../shared/tax/document-list";
import { EmptyState } from "../../ui/empty-state";
import { Notice } from "../../ui/notice";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";

export function InvoicesScreen({ id }: { id: string }) {
  const query = useApiQuery(listInvoices, { params: { id } });
  const source = { route: getInvoice, bookingId: id };
  return (
    <Screen title={t("Receipts and invoices")} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ items, receipts, ownerInvoices }) =>
          items.length + receipts.length === 0 ? (
            <EmptyState
              drawing="money"
              title={t("This booking has no invoice")}
              message={t("Your trip shows any payments and refunds.")}
            />
          ) : (
            <>
              {items.length > 0 && (
                <Section
                  title={t("Invoices")}
                  hint={t("Prices include GST. A refund gets a credit note.")}
                >
                  <DocumentList {...source} documents={items} />
                  {ownerInvoices && (
                    <Notice
                      message={t(
                        "This owner is registered for GST, so the invoice for the stay comes from them, within 30 days of it. We have given them your billing details.",
                      )}
                    />
                  )}
                </Section>
              )}
              <Section
                title={t("Receipts")}
                hint={t("A friend who pays a share gets theirs by email.")}
              >
                <DocumentList {...source} documents={receipts} />
              </Section>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
