export { MonthBars as EarningsChart } from "./month-bars";
