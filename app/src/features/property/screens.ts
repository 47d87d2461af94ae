import type { Screens } from "../../navigation/declaration";
import type { StayParams } from "./stay/stay-choice";

export const propertyScreens: Screens<{ Property: StayParams }> = {
  Property: {
    path: "stays/:id",
    title: "Farmhouse",
    access: "anyone",
    parse: { guests: Number, visitors: Number },
    load: async () => (await import("../later")).PropertyScreen,
  },
};
