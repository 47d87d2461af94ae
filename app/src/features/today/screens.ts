import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const todayScreens: Screens<{
  Today: object;
}> = {
  Today: {
    path: "host/today",
    title: "Today",
    access: "account",
    load: unbuilt,
  },
};
