import { getTaxStatus } from "@amrai/core/contract/owner-tax";
import { useApiQuery } from "../../api/queries";

export const useTaxStatus = () => useApiQuery(getTaxStatus);
