import { expect, it } from "vitest";
import { payoutStory } from "./transfer-story";

const failed = {
  status: "failed",
  tries: 1,
  failure: "bank_account_closed",
  checkAt: new Date(),
  takenOverBy: null,
  attempts: [],
  stops: [],
};
const why = "Why it failed: Bank account closed.";
const takenOverBy = { name: "Ravi" };
const underWay = { status: "processing", attempts: [{ isCurrent: true, status: "under_way" }] };

it.each([
  [{}, [why, "Tried once. Amrai will try again by itself."]],
  [
    { tries: 3, failure: "The bank did not accept it." },
    [
      "Why it failed: The bank did not accept it.",
      "Tried 3 times. Amrai will try again by itself.",
    ],
  ],
  [{ takenOverBy }, [why, "Tried once. Ravi took it over, to pay it by hand."]],
  [{ stops: ["staff"] }, [why, "Nothing is sent until staff release it."]],
  [
    { stops: ["suspension"], takenOverBy },
    [
      why,
      "Ravi has it, and must not pay it for now.",
      "Nothing is sent while the listing is suspended.",
    ],
  ],
  [
    { unbanked: true },
    [why, "Nothing is sent until staff have approved the owner's bank account."],
  ],
  [{ unbanked: true, status: "paid", failure: null }, []],
  [{ ...underWay, tries: 2 }, [why, "A new try is with Razorpay now."]],
  [
    { status: "paid", failure: null, takenOverBy },
    ["Razorpay has sent it after all, so do not pay it by hand."],
  ],
  [{ ...underWay, failure: null }, []],
  [{ status: "paid", tries: 4, failure: null }, []],
])("tells staff what happens next to a transfer with %o", (changes, story) => {
  expect(payoutStory({ ...failed, ...changes })).toEqual(story);
});
