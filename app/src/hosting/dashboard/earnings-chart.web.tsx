import { lazy } from "../../ui/lazy.web";
import { Stack } from "../../ui/stack";

export const EarningsChart = lazy(
  async () => (await import("./earnings-chart.tsx")).EarningsChart,
  () => <Stack style={{ height: 190 }} />,
);
