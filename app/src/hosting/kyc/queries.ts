import { getKyc } from "@amrai/core/contract/kyc";
import { useApiQuery } from "../../api/queries";

export const useKyc = () => useApiQuery(getKyc);
