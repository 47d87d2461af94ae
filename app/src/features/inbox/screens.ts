import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const inboxScreens: Screens<{
  Inbox: object;
}> = {
  Inbox: {
    path: "inbox",
    title: "Inbox",
    access: "account",
    load: unbuilt,
  },
};
