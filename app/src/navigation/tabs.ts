import { t, translated } from "@amrai/core/translate";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import Heart from "lucide-react-native/icons/heart";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Luggage from "lucide-react-native/icons/luggage";
import MessageSquare from "lucide-react-native/icons/message-square";
import NotebookText from "lucide-react-native/icons/notebook-text";
import Search from "lucide-react-native/icons/search";
import Sunrise from "lucide-react-native/icons/sunrise";
import type { SessionState } from "../api/session";
import type { DrawingName } from "../ui/drawings/drawing";
import type { Glyph } from "../ui/icon";
import type { ScreenName } from "./params";

export type Mode = SessionState["mode"];

export interface Tab {
  name: ScreenName;
  label: string;
  icon: Glyph;
  /** What someone without an account sees there. */
  signInPrompt?: { drawing: DrawingName; title: string; message: string };
  /** Its screen is a grid, so its title sits further out on a desktop. */
  width?: "wide";
}

const profile: Tab = translated(() => ({
  name: "Profile",
  label: t("Profile"),
  icon: CircleUserRound,
}));

export const tabs: Record<Mode, [Tab, ...Tab[]]> = translated(() => ({
  guest: [
    { name: "Explore", label: t("Explore"), icon: Search },
    {
      name: "Wishlist",
      label: t("Wishlist"),
      icon: Heart,
      width: "wide",
      signInPrompt: {
        drawing: "heart",
        title: t("Keep the ones you love"),
        message: t("Sign in to save farmhouses and choose between them with friends."),
      },
    },
    {
      name: "Trips",
      label: t("Trips"),
      icon: Luggage,
      width: "wide",
      signInPrompt: {
        drawing: "trips",
        title: t("All your trips in one place"),
        message: t("Sign in to see your bookings, directions and refunds."),
      },
    },
    {
      name: "Inbox",
      label: t("Inbox"),
      icon: MessageSquare,
      signInPrompt: {
        drawing: "inbox",
        title: t("Never miss an update"),
        message: t("Sign in to write to owners, and to hear when a booking is confirmed."),
      },
    },
    profile,
  ],
  hosting: [
    { name: "Dashboard", label: t("Dashboard"), icon: LayoutDashboard },
    { name: "Today", label: t("Today"), icon: Sunrise },
    { name: "Calendar", label: t("Calendar"), icon: CalendarDays },
    { name: "HostBookings", label: t("Bookings"), icon: NotebookText },
    profile,
  ],
  caretaking: [{ name: "Gate", label: t("Today"), icon: Sunrise }, profile],
}));

export const modes = ["guest", "hosting", "caretaking"] as const;

/** The set of tabs that holds a screen, if any does. Profile is in each, so `preferred` decides. */
export const modeHolding = (name: ScreenName, preferred: Mode = "guest"): Mode | undefined =>
  [preferred, ...modes].find((mode) => tabs[mode].some((tab) => tab.name === name));
