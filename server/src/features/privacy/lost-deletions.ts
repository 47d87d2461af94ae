import type { Deps } from "../../platform/deps";
import { Refusal } from "../../platform/errors";
import { sweepEach } from "../../platform/jobs";
import { lostEntries } from "../journal/journal";
import { deleteAccount } from "./delete-account";

/** Deletes again the accounts that a restore has brought back. */
export async function repeatLostDeletions(deps: Deps) {
  const userIds = (await lostEntries(deps.db, "deletion")).map(({ userId }) => userId);
  if (userIds.length === 0) return;
  const revived = await deps.db
    .selectFrom("users")
    .select("id")
    .where("id", "in", userIds)
    .where("deletedAt", "is", null)
    .execute();
  await sweepEach(deps, revived, ({ id }) =>
    deleteAccount(deps, id).catch((error: unknown) => {
      // A stay that they had cancelled is back too, so the deletion waits until it has ended.
      if (!(error instanceof Refusal && error.code === "stay_ahead")) throw error;
    }),
  );
}
