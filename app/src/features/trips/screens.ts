import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const tripsScreens: Screens<{
  Trips: object;
  Trip: { id: string };
}> = {
  Trips: {
    path: "trips",
    title: "Trips",
    access: "account",
    load: unbuilt,
  },
  Trip: {
    path: "trips/:id",
    title: "Your trip",
    access: "account",
    load: unbuilt,
  },
};
