import type { Paise } from "@amrai/core/money";
import { sql } from "kysely";
import type { Updateable } from "kysely";
import type { Db, Tables, Tx } from "../../platform/database";

export type Payout = NonNullable<Awaited<ReturnType<typeof lockPayout>>>;

export const isBookingsOwn = sql<boolean>`returned_repeat_id is null`;

export function lockPayout(tx: Tx, by: "id" | "bookingId", value: string) {
  return tx
    .selectFrom("payouts")
    .select(["id", "ownerId", "bookingId", "share", "amount", "deducted", "status", "held"])
    .select(["attemptKey", "attempts", "sealedBank", "gatewayId", "bankReference", "takenOverBy"])
    .select(["unansweredAt", "checkAt", "sentAt", "paidAt", "returnedRepeatId"])
    .where(by, "=", value)
    .$if(by === "bookingId", (payouts) => payouts.where(isBookingsOwn))
    .forUpdate()
    .executeTakeFirst();
}

export async function updatePayout(db: Db, id: string, changes: Updateable<Tables["payouts"]>) {
  await db.updateTable("payouts").set(changes).where("id", "=", id).execute();
}

/** The money is certainly still with us. */
export const isUnsent = ({ status }: { status: string }): boolean =>
  status !== "processing" && status !== "paid";

/** Locks the owner's debt, and gives its new total. */
export async function addToDebt(tx: Tx, ownerId: string, amount: Paise): Promise<Paise> {
  const debt = await tx
    .insertInto("ownerDebts")
    .values({ ownerId, amount })
    .onConflict((clash) =>
      clash
        .column("ownerId")
        .doUpdateSet((eb) => ({ amount: eb("ownerDebts.amount", "+", amount) })),
    )
    .returning("amount")
    .executeTakeFirstOrThrow();
  return debt.amount;
}
