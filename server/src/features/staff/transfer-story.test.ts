import { expect, it } from "vitest";
import { storyOf } from "./transfer-story";

const failed = { status: "failed", attempts: 1, failure: "bank_account_closed", takenOverBy: null };
const why = "Why it failed: Bank account closed.";

it.each([
  [{}, [why, "Tried once. Amrai will try again by itself."]],
  [
    { attempts: 3, failure: "The bank did not accept it." },
    [
      "Why it failed: The bank did not accept it.",
      "Tried 3 times. Amrai will try again by itself.",
    ],
  ],
  [{ takenOverBy: "ravi" }, [why, "Tried once. Staff took it over, so it is not tried again."]],
  [{ held: true }, [why, "Nothing is sent until staff release it."]],
  [
    { unbanked: true },
    [why, "Nothing is sent until staff have approved the owner's bank account."],
  ],
  [{ unbanked: true, status: "paid", failure: null }, []],
  [{ status: "pending", attempts: 2 }, [why, "A new try is with Razorpay now."]],
  [
    { status: "paid", failure: null, takenOverBy: "ravi" },
    ["Razorpay has sent it after all, so do not pay it by hand."],
  ],
  [{ status: "pending", failure: null }, []],
  [{ status: "done", attempts: 4, failure: null }, []],
])("tells staff what happens next to a transfer with %o", (changes, story) => {
  expect(storyOf({ ...failed, ...changes })).toEqual(story);
});
