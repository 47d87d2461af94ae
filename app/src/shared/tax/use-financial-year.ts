import { financialYearOf, formatFinancialYear } from "@amrai/core/tax/financial-year";
import { useState } from "react";
import { useToday } from "../../api/server-clock";

/** The chosen year, and the props of the `PeriodStepper` that chooses it. */
export function useFinancialYear() {
  const [ago, onChange] = useState(0);
  const year = financialYearOf(useToday()) - ago;
  return { year, stepper: { label: formatFinancialYear(year), ago, mostAgo: 10, onChange } };
}
