import { listMemberships } from "@amrai/core/contract/teams";
import { useApiQuery } from "../api/queries";
import { useUser } from "../api/session";

export function useIsCoHost(id: string) {
  const enabled = useUser()?.teamRoles?.includes("co_host") ?? false;
  const teams = useApiQuery(listMemberships, {}, { enabled }).data?.items;
  return enabled && (teams?.some(({ propertyId }) => propertyId === id) ?? true);
}
