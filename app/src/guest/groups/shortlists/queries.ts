import { listShortlists } from "@amrai/core/contract/shortlists";
import { useApiQuery } from "../../../api/queries";
import { useIsSignedIn } from "../../../api/session";

export const useShortlists = () => useApiQuery(listShortlists, {}, { enabled: useIsSignedIn() });
