import { getConfig } from "@amrai/core/contract/config";
import { hourMs } from "@amrai/core/dates";
import { useApiQuery } from "./queries";

export const useConfig = () => useApiQuery(getConfig, {}, { keepOffline: true, staleTime: hourMs });
