import { holdsApproval } from "@amrai/core/listing";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { changeListing } from "./change-listing";

export const setPaused = (deps: Deps, id: string, paused: boolean) =>
  changeListing(deps, id, (listing) => {
    if (!holdsApproval(listing.status)) {
      throw conflict("not_approved", t("Only an approved listing can be paused or resumed."));
    }
    const status = paused ? "paused" : "approved";
    return status === listing.status ? undefined : { status, staysPaused: paused };
  });
