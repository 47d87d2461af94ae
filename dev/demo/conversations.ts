import { askOwner, threadRoutes } from "@amrai/core/contract/messages";
import type { AskedStay } from "@amrai/core/contract/messages";
import { makeOffer } from "@amrai/core/contract/offers";
import { problemRoutes } from "@amrai/core/contract/problems";
import { rupees } from "@amrai/core/money";
import type { Person } from "./people";
import type { Story } from "./story";

const answeredQuestions = [
  [
    "Is the pool safe for a four-year-old?",
    "Yes. The shallow end is two feet deep, and it has a gate.",
  ],
  ["Can our driver sleep somewhere on the farm?", "There is a room by the gate, at no charge."],
  ["Is the last stretch fine for a small car?", "It is tarred all the way to our gate."],
] as const;

/** Gives guest@example.com an offer, owner@example.com a question, and reviewer@example.com a problem. */
export function planConversations(story: Story) {
  const { guest, owner, coHost, on, book, place, nights, friday } = story;
  const traveller = (index: number) => story.travellers[index] ?? guest;
  const grove = { id: place("Mango Grove Farm").id };
  const ask = async (asker: Person, text: string, stay?: AskedStay) =>
    (await asker.call(askOwner, { params: grove, body: { text, stay } })).threadId;
  const say = (who: Person, id: string, text: string) =>
    who.call(threadRoutes.send, { params: { id }, body: { text } });

  void on(-2, async () => {
    for (const [index, [question, answer]] of answeredQuestions.entries()) {
      await say(owner, await ask(traveller(6 + index), question), answer);
    }
  });

  void on(0, async () => {
    const stay = { ...nights(friday(100), 2), guests: 14 };
    const threadId = await ask(
      guest,
      "It is my parents' fortieth anniversary. May we bring our own cook?",
      stay,
    );
    await say(coHost, threadId, "Congratulations to them! Yes, the kitchen is all yours.");
    await say(guest, threadId, "Lovely. Could you do a better price? I'm on 98765 43210.");
    await say(owner, threadId, "For an anniversary, gladly. Here it is.");
    await owner.call(makeOffer, {
      params: grove,
      body: { ...stay, threadId, price: rupees(24_000) },
    });

    const outing = { ...nights(friday(114), 1), guests: 12 };
    await ask(traveller(9), "Do you have a projector? We are planning a team offsite.", outing);
  });

  const troubled = on(-32, () =>
    book(traveller(8), place("Hapus House"), { ...nights(-1, 2), guests: 6 }),
  );
  void on(0, async () =>
    traveller(8).call(problemRoutes.guest.report, {
      params: await troubled,
      body: { topic: "not_as_listed", text: "Two of the three air conditioners don't work." },
    }),
  );
}
