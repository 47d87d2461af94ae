import { getCalendarSync } from "@amrai/core/contract/calendar-sync";
import { useApiQuery } from "../../api/queries";

export const useCalendarSync = (id: string) => useApiQuery(getCalendarSync, { params: { id } });
