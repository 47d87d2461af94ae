import { listMemberships } from "@amrai/core/contract/teams";
import { useApiQuery } from "../api/queries";
import { useUser } from "../api/session";

/** Of this property. Until a co-host's teams have loaded it says yes, so no owner's control flashes. */
export function useIsCoHost(id: string) {
  const enabled = useUser()?.teamRoles?.includes("co_host") ?? false;
  const teams = useApiQuery(listMemberships, {}, { enabled }).data?.items;
  return enabled && (teams?.some(({ propertyId }) => propertyId === id) ?? true);
}
