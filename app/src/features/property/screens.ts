import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const propertyScreens: Screens<{
  Property: {
    id: string;
    checkIn?: string;
    checkOut?: string;
    guests?: number;
    slotId?: string;
    visitors?: number;
  };
}> = {
  Property: {
    path: "stays/:id",
    title: "Farmhouse",
    access: "anyone",
    parse: { guests: Number, visitors: Number },
    load: unbuilt,
  },
};
