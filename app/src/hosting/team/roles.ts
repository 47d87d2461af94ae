import { orElse } from "@amrai/core/or-else";
import { caretakerDaysAhead } from "@amrai/core/team";
import { t, translated } from "@amrai/core/translate";

/** Each role, as the owner is told of it and as the person invited to it is. */
export const roleWords = translated(() =>
  orElse(
    { forOwner: "", invitation: t("You are invited to join the team"), forInvitee: "" },
    {
      co_host: {
        forOwner: t(
          "Runs the listing, calendar, requests and messages. Doesn't see your earnings, payouts or KYC.",
        ),
        invitation: t("You are invited to be a co-host"),
        forInvitee: t(
          "You can answer requests and messages, and look after the calendar, prices and listing.",
        ),
      },
      caretaker: {
        forOwner: t(
          "Sees who arrives in the next {days} days, and what to prepare and collect. Sees no prices.",
          { days: caretakerDaysAhead },
        ),
        invitation: t("You are invited to be a caretaker"),
        forInvitee: t(
          "You will see who is coming, when they arrive and what to prepare, and you can call them.",
        ),
      },
    },
  ),
);
