import { getDeposit, recordDeposit } from "@amrai/core/contract/deposits";
import { deleteMe } from "@amrai/core/contract/privacy";
import { rupees } from "@amrai/core/money";
import { expect, it } from "vitest";
import { wholeListing } from "../../../../test/furnished/details";
import { advanceTo, book, nightsFrom } from "../../../../test/support/bookings";
import { useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import { uploadPhoto } from "../../../../test/support/messages";
import { signUp } from "../../../../test/support/people";
import { useScene } from "../../../../test/support/scene";
import { joinTeam } from "../../../../test/support/teams";
import { findTraces } from "../../../../test/support/traces";

const market = useMarketplace();
const scene = useScene(market, { partyRules: wholeListing.partyRules });
const desk = useDesk(market);
const claim = { status: "kept", kept: rupees(1500), reason: "Asha broke a teak chair" } as const;

async function stayWithCaretaker() {
  const booking = await book(market, scene.guest, scene.property, nightsFrom(market, 2));
  const caretaker = await joinTeam(scene.owner, scene.property, "caretaker", await signUp(market));
  const params = { id: booking.id };
  return {
    booking,
    caretaker,
    params,
    record: (body) => caretaker.call(recordDeposit, { params, body }),
  };
}

it("records a deposit as taken and partly kept, for guest and staff, until the guest leaves", async () => {
  const { booking, caretaker, params, record } = await stayWithCaretaker();
  await expect(record({ status: "taken" })).rejects.toMatchObject({ code: "wrong_step" });
  await advanceTo(market, booking.startsAt);
  expect(await record({ status: "taken" })).toMatchObject({ nextSteps: ["returned", "kept"] });

  await advanceTo(market, booking.endsAt);
  const photoIds = [await uploadPhoto(caretaker)];
  for (const [field, wrong] of Object.entries({
    photoIds: [],
    kept: rupees(5001),
    reason: undefined,
  })) {
    await expect(record({ ...claim, photoIds, [field]: wrong })).rejects.toHaveProperty(
      `fields.${field}`,
    );
  }
  await record({ ...claim, photoIds });
  const recorded = { ...claim, returned: rupees(3500), photos: [{ id: photoIds[0] }] };
  expect(await scene.guest.call(getDeposit.guest, { params })).toMatchObject(recorded);
  expect((await desk.caseOf(booking)).deposit).toMatchObject(recorded);
  await market.settle();
  expect(market.mail.sent(scene.guest.email)[0].subject).toContain("kept ₹1,500.00");

  await scene.guest.call(deleteMe);
  await market.advance(25 * 60);
  expect(await findTraces(market, [claim.reason, ...photoIds])).toEqual([]);
});

it("takes no claim later than 48 hours after check-out, but still a return", async () => {
  const { booking, caretaker, record } = await stayWithCaretaker();
  await advanceTo(market, booking.endsAt);
  await market.advance(48 * 60 + 1);
  const late = record({ ...claim, photoIds: [await uploadPhoto(caretaker)] });
  await expect(late).rejects.toMatchObject({ message: expect.stringContaining("48 hours") });
  expect(await record({ status: "returned" })).toMatchObject({
    returned: rupees(5000),
    nextSteps: [],
  });
});
