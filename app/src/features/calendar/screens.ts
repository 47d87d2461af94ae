import type { Screens } from "../../navigation/declaration";

const loadCalendar = async () => (await import("./calendar-screen")).CalendarScreen;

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
    load: async () => (await import("./season-prices-screen")).SeasonPricesScreen,
  },
  StayRules: {
    path: "host/listings/:id/stay-rules",
    title: "Stay rules",
    access: "account",
    load: async () => (await import("./stay-rules-screen")).StayRulesScreen,
  },
};
