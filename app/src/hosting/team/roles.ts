import { orElse } from "@amrai/core/or-else";
import { caretakerDaysAhead } from "@amrai/core/team";

/** Each role, as the owner is told of it and as the person invited to it is. */
export const roleWords = orElse(
  { forOwner: "", invitation: "You are invited to join the team", forInvitee: "" },
  {
    co_host: {
      forOwner:
        "Runs the listing, calendar, requests and messages. Doesn't see your earnings, payouts or KYC.",
      invitation: "You are invited to be a co-host",
      forInvitee:
        "You can answer requests and messages, and look after the calendar, prices and listing.",
    },
    caretaker: {
      forOwner: `Sees who arrives in the next ${caretakerDaysAhead} days, and what to prepare and collect. Sees no prices.`,
      invitation: "You are invited to be a caretaker",
      forInvitee:
        "You will see who is coming, when they arrive and what to prepare, and you can call them.",
    },
  },
);
