import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const staffScreens: Screens<{
  StaffDesk: object;
}> = {
  StaffDesk: {
    path: "staff",
    title: "Staff desk",
    access: "reviewer",
    load: unbuilt,
  },
};
