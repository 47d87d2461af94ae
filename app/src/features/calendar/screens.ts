import type { Screens } from "../../navigation/declaration";

const loadCalendar = async () => (await import("../later")).CalendarScreen;

export const calendarScreens: Screens<{
  Calendar: { month?: string; from?: string };
  HostCalendar: { id: string; month?: string };
  SeasonPrices: { id: string };
  StayRules: { id: string };
}> = {
  Calendar: { path: "host/calendar", title: "Calendar", access: "account", load: loadCalendar },
  HostCalendar: {
    path: "host/listings/:id/calendar",
    title: "Calendar",
    access: "account",
    load: loadCalendar,
  },
  SeasonPrices: {
    path: "host/listings/:id/season-prices",
    title: "Season prices",
    access: "account",
    load: async () => (await import("../later")).SeasonPricesScreen,
  },
  StayRules: {
    path: "host/listings/:id/stay-rules",
    title: "Stay rules",
    access: "account",
    load: async () => (await import("../later")).StayRulesScreen,
  },
};
