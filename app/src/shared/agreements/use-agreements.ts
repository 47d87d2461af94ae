import { hasPresent, presentEdition } from "@amrai/core/agreements";
import type { Agreement } from "@amrai/core/agreements";
import { acceptAgreements, getAgreements } from "@amrai/core/contract/agreements";
import { api } from "../../api/client";
import { keyOf, useApiQuery } from "../../api/queries";
import { queryClient } from "../../api/query-client";
import { useIsSignedIn } from "../../api/session";

/** Those that the person has yet to accept, leaving out any version too new for this app to show. */
export function useDueAgreements(among: Agreement[]): Agreement[] {
  const { data } = useApiQuery(getAgreements, useIsSignedIn() ? {} : null);
  return among.filter((kind) => hasPresent(data?.due ?? [], kind));
}

/** Records that the person accepted these, in the versions that this app shows. */
export async function accept(kinds: Agreement[]): Promise<void> {
  if (kinds.length === 0) return;
  const accepted = await api(acceptAgreements, { body: { shown: kinds.map(presentEdition) } });
  // A read that began before this would bring the question back.
  await queryClient.cancelQueries({ queryKey: keyOf(getAgreements) });
  queryClient.setQueryData(keyOf(getAgreements), accepted);
}
