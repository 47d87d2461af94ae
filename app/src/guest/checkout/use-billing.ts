import type { Quote } from "@amrai/core/contract/bookings";
import { getBilling } from "@amrai/core/contract/invoices";
import type { Billing } from "@amrai/core/contract/invoices";
import type { Property } from "@amrai/core/contract/property-page";
import { useState } from "react";
import { useApiQuery } from "../../api/queries";
import { useDraft } from "../../ui/forms/drafts";

export type BillingChoice = NonNullable<ReturnType<typeof useBilling>>;

/** Whom the invoice is made out to. There is nothing to choose where tax is off. */
export function useBilling(property: Property, invoice: Quote["invoice"]) {
  const [chosen, choose] = useDraft<Billing | undefined>(`billing:${property.id}`, undefined);
  const [isEditing, setEditing] = useState(false);
  const last = useApiQuery(getBilling, {}, { enabled: Boolean(invoice) }).data?.billing;
  if (!invoice) return undefined;
  // Most guests live near the farmhouse. A company is never assumed, since this trip may be private.
  const usual: Billing = {
    state: last?.state ?? property.state,
    address: last?.gstin ? undefined : last?.address,
  };
  const details = chosen ?? usual;
  const lacksAddress = invoice.needsAddress && !details.address;
  return { ...invoice, details, last, lacksAddress, choose, isEditing, setEditing };
}
