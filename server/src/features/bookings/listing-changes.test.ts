import { acceptRequest } from "@amrai/core/contract/booking-answers";
import { listTrips } from "@amrai/core/contract/bookings";
import { getHostBooking, listRequests } from "@amrai/core/contract/earnings";
import * as listings from "@amrai/core/contract/listings";
import { listNotifications } from "@amrai/core/contract/notifications";
import { downloadMyData } from "@amrai/core/contract/privacy";
import { saveTripPage } from "@amrai/core/contract/trip-pages";
import { after, dayMs, minuteMs } from "@amrai/core/dates";
import { expect, it } from "vitest";
import { advanceTo, book, longWeekend, reread } from "../../../../test/support/bookings";
import { useDesk } from "../../../../test/support/desk";
import { friendWith } from "../../../../test/support/groups";
import { plainPhoto, publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);

const edit = (body) =>
  scene.owner.call(listings.editListing, { params: { id: scene.property.id }, body });

async function bookAndShare() {
  const booking = await book(market, scene.guest, scene.property, longWeekend(market));
  const { group } = await scene.guest.call(saveTripPage, {
    params: { id: booking.id },
    body: { organiserHeads: 2, splitAmong: "coming" },
  });
  return { booking, friend: friendWith(market, group!.token!) };
}

it("a trip shows the current gate code and phone until a week after check-out, and then neither", async () => {
  const { booking, friend } = await bookAndShare();
  await advanceTo(market, after(new Date(booking.endsAt), 7 * dayMs - minuteMs));
  await edit({ directions: "The gate code is now 4821.", contactPhone: "90000 00001" });
  expect((await reread(scene.guest, booking)).arrival).toMatchObject({
    directions: "The gate code is now 4821.",
    phone: "+919000000001",
  });
  await expect(friend.readTripPage()).rejects.toMatchObject({ status: 404 });

  await market.advance(1);
  expect((await reread(scene.guest, booking)).arrival).toEqual({
    ...booking.arrival,
    directions: "",
    phone: "",
  });
});

it("a booked guest and their friends see no name or cover that awaits review", async () => {
  const { guest, owner, property } = scene;
  const { booking, friend } = await bookAndShare();
  const params = { id: property.id };
  const { photos } = await owner.call(listings.addPhoto, {
    params,
    file: new Blob([await plainPhoto()]),
  });
  const [oldCover, next, added] = [photos[0].id, photos[1].id, photos.at(-1)!.id];
  await owner.call(listings.orderPhotos, { params, body: { photoIds: [added] } });
  await edit({ name: "Unapproved Palace" });

  const trips = async () => [
    await reread(guest, booking),
    ...(await guest.call(listTrips)).items,
    await friend.readTripPage(),
  ];
  const covers = async () => (await trips()).map(({ cover }) => cover?.id);
  expect(await covers()).toEqual(Array(3).fill(oldCover));
  const download = await (await guest.send(downloadMyData)).text();
  const everything = JSON.stringify([await trips(), await guest.call(listNotifications), download]);
  expect(everything).not.toMatch(new RegExp(`Unapproved|${added}`));

  const { version } = await owner.call(listings.removePhoto, {
    params: { ...params, photoId: oldCover },
  });
  expect(await covers()).toEqual(Array(3).fill(next));
  await desk.staff.call(listings.approveListing, { params, body: { version } });
  expect(await covers()).toEqual(Array(3).fill(added));
});

it("a suspended listing accepts no request until the suspension is lifted", async () => {
  const property = await publishListing(market, scene.owner, { instantBook: false });
  const params = { id: (await book(market, scene.guest, property, longWeekend(market))).id };
  const accept = () => scene.owner.call(acceptRequest, { params, body: { despiteClash: true } });

  await desk.act({ name: "suspendListing", id: property.id });
  await expect(accept()).rejects.toMatchObject({ status: 409, code: "listing_suspended" });
  const marked = { ...params, listingSuspended: true };
  expect(await scene.owner.call(getHostBooking, { params })).toMatchObject({
    ...marked,
    actions: ["reject"],
  });
  expect((await scene.owner.call(listRequests)).items).toContainEqual(
    expect.objectContaining(marked),
  );

  await desk.act({ name: "liftSuspension", id: property.id });
  expect((await accept()).status).toBe("confirmed");
});
