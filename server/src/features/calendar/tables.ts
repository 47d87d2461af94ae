import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    occupancy: {
      id: Generated<number>;
      propertyId: string;
      kind: "hold" | "stay" | "block" | "own" | "imported";
      /** The booking, the owner's own booking or the imported calendar. A block has none. */
      sourceId: string | null;
      startsAt: Date;
      endsAt: Date;
      /** A hold past this moment keeps nobody out, though its row may still be here. */
      expiresAt: Date | null;
    };
    nightPrices: { propertyId: string; date: IsoDate; price: Paise };
  }
}
