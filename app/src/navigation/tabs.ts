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
  invitation?: { drawing: DrawingName; title: string; message: string };
  /** Its screen is a grid, so its title sits further out on a desktop. */
  width?: "wide";
}

const profile: Tab = { name: "Profile", label: "Profile", icon: CircleUserRound };

export const tabs: Record<Mode, [Tab, ...Tab[]]> = {
  guest: [
    { name: "Explore", label: "Explore", icon: Search },
    {
      name: "Wishlist",
      label: "Wishlist",
      icon: Heart,
      width: "wide",
      invitation: {
        drawing: "heart",
        title: "Keep the ones you love",
        message: "Sign in to save farmhouses and choose between them with friends.",
      },
    },
    {
      name: "Trips",
      label: "Trips",
      icon: Luggage,
      width: "wide",
      invitation: {
        drawing: "trips",
        title: "All your trips in one place",
        message: "Sign in to see your bookings, directions and refunds.",
      },
    },
    {
      name: "Inbox",
      label: "Inbox",
      icon: MessageSquare,
      invitation: {
        drawing: "inbox",
        title: "Never miss an update",
        message: "Sign in to write to owners, and to hear when a booking is confirmed.",
      },
    },
    profile,
  ],
  hosting: [
    { name: "Dashboard", label: "Dashboard", icon: LayoutDashboard },
    { name: "Today", label: "Today", icon: Sunrise },
    { name: "Calendar", label: "Calendar", icon: CalendarDays },
    { name: "HostBookings", label: "Bookings", icon: NotebookText },
    profile,
  ],
  caretaking: [{ name: "Gate", label: "Today", icon: Sunrise }, profile],
};

export const modes = ["guest", "hosting", "caretaking"] as const;

/** The set of tabs that holds a screen, if any does. Profile is in each, so `preferred` decides. */
export const modeHolding = (name: ScreenName, preferred: Mode = "guest"): Mode | undefined =>
  [preferred, ...modes].find((mode) => tabs[mode].some((tab) => tab.name === name));
