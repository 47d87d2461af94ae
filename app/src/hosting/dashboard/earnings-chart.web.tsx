import { lazy } from "../../ui/lazy.web";
import { Stack } from "../../ui/stack";

export const EarningsChart = lazy(
  async () => (await import("./month-bars")).MonthBars,
  () => <Stack style={{ height: 190 }} />,
);
