import type { Screens } from "../../navigation/declaration";

export const staffScreens: Screens<{
  StaffDesk: { part?: string; tab?: string; open?: string };
}> = {
  StaffDesk: {
    path: "staff",
    title: "Staff desk",
    access: "reviewer",
    load: async () => (await import("../later")).DeskScreen,
  },
};
