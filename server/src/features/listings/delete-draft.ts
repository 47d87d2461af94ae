import { t } from "@amrai/core/translate";
import { DatabaseFailure } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { lockProperty } from "./lock-property";
import { removeListingFiles } from "./remove-listing-files";

const foreignKeyViolation = "23503";

export function deleteDraft({ db }: Deps, id: string) {
  return db.transaction().execute(async (tx) => {
    const { status } = await lockProperty(tx, id);
    if (status !== "draft") throw conflict("not_draft", t("Only a draft can be deleted."));
    await removeListingFiles(tx, id);
    await tx.deleteFrom("properties").where("id", "=", id).execute().catch(refuseIfInUse);
  });
}

function refuseIfInUse(error: unknown): never {
  if (error instanceof DatabaseFailure && error.code === foreignKeyViolation) {
    throw conflict("in_use", t("This draft has entries on its calendar, so it can't be deleted."));
  }
  throw error;
}
