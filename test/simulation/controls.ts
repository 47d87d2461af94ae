import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { Marketplace } from "../support/start-marketplace";

/** Each takes one safeguard away from outside the server, to show that the simulation notices. */
export const controls = {
  /** Both the constraint and the look before it: taken time is filed where no question finds it. */
  "overlap-guard": ({ db }) =>
    sql`
      alter table occupancy drop constraint no_night_sold_twice;
      create function misfile() returns trigger language plpgsql as $$ begin
        new.starts_at = new.starts_at - interval '50 years';
        new.ends_at = new.ends_at - interval '50 years';
        return new;
      end $$;
      create trigger misfile before insert on occupancy for each row
        when (new.kind <> 'imported') execute function misfile();
    `.execute(db),

  /** The gateway never sees the key, so a refund is recognised only if its reply came back. */
  "refund-key"({ deps: { payments }, razorpay }) {
    razorpay.faults.loseReplies.add("refund");
    const { createRefund, paymentRefunds, refundsBetween, readWebhook } = payments;
    const answered = new Set<string>();
    const isRecognised = ({ id, receipt }) => receipt === null || answered.has(id);
    payments.paymentRefunds = async (id) => (await paymentRefunds(id)).filter(isRecognised);
    payments.refundsBetween = async function* (span) {
      for await (const made of refundsBetween(span)) if (isRecognised(made)) yield made;
    };
    payments.readWebhook = (...delivery) => {
      const event = readWebhook(...delivery);
      return event?.kind === "refund" && !isRecognised(event.refund)
        ? { ...event, kind: "other" }
        : event;
    };
    payments.createRefund = async (request) => {
      const key = randomUUID();
      const made = await createRefund({ ...request, receipt: key, idempotencyKey: key });
      answered.add(made.id);
      return { ...made, receipt: request.receipt };
    };
  },

  /** A payout's key is random, and so is lost in a restore. */
  "derived-key": ({ db }) =>
    sql`
      create function scramble() returns trigger language plpgsql as $$ begin
        new.key = md5(new.id::text);
        return new;
      end $$;
      create trigger scramble before insert on payouts for each row execute function scramble();
    `.execute(db),

  /** A repeat is known by its event, its payment and its ledger entry. Any one would be enough. */
  "webhook-deduplication": ({ db }) =>
    sql`
      alter table ledger_entries drop constraint posted_once;
      alter table charges drop constraint charges_payment_id_fkey;
      alter table booking_changes drop constraint booking_changes_payment_id_fkey;
      alter table refunds drop constraint refunds_payment_id_fkey;
      alter table disputes drop constraint disputes_payment_id_fkey;
      create function forget() returns trigger language plpgsql as $$ begin
        delete from webhook_events where id = new.id;
        delete from payments
        where id = new.event #>> '{payment,id}' and new.event #>> '{payment,status}' = 'captured';
        return new;
      end $$;
      create trigger forget before insert on webhook_events for each row execute function forget();
    `.execute(db),
} satisfies Record<string, (market: Marketplace) => unknown>;

export type Safeguard = keyof typeof controls;
