import { randomUUID } from "node:crypto";
import * as accounts from "@amrai/core/contract/accounts";
import { acceptRequest, rejectRequest } from "@amrai/core/contract/booking-answers";
import * as kyc from "@amrai/core/contract/kyc";
import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { closeProblem } from "@amrai/core/contract/problems";
import { sendReport } from "@amrai/core/contract/reports";
import { replyToReview, writeReview } from "@amrai/core/contract/reviews";
import { createShortlist } from "@amrai/core/contract/shortlists";
import { saveTripPage } from "@amrai/core/contract/trip-pages";
import { saveProperty } from "@amrai/core/contract/wishlist";
import { storeDocument } from "@amrai/server/features/media/documents";
import { storePhoto } from "@amrai/server/features/media/store-photo";
import { book, completeStay, nightsFrom } from "./bookings";
import { seasonOf } from "./calendar";
import { kycForm, plainPhoto, publishListing } from "./listings";
import { ask, reportProblem, say, uploadPhoto } from "./messages";
import { signUp, signUpReviewer } from "./people";
import type { Person } from "./people";
import type { Marketplace } from "./start-marketplace";

interface Others {
  guest: Person;
  owner: Person;
  property: { id: string };
}

/** A guest who has left their details wherever a guest can. Each detail is theirs alone. */
export async function busyGuest(market: Marketplace, { owner, property }: Others) {
  const [name, email, phone] = ["Zubeida Quraishi", "zq.travels@gmail.com", "9701122334"];
  const guest = await signUp(market, { name, email, phone });
  const idToken = await market.google.signToken({ email, name, sub: "108234567890123456789" });
  await market.anyone.call(accounts.createGoogleSession, { body: { idToken } });
  await guest.call(accounts.sendPhoneCode);
  await guest.call(saveProperty, { params: { id: property.id } });

  const plan = { title: "Zubeida turns forty", guests: 8, propertyIds: [property.id] };
  await guest.call(createShortlist, { body: { ...plan, ...nightsFrom(market, 90) } });
  const stay = await book(market, guest, property, {
    ...nightsFrom(market, 2),
    contactPhone: phone,
    note: "Ammi uses a wheelchair",
  });
  const params = { id: stay.id };
  await guest.call(saveTripPage, {
    params,
    body: {
      message: "Bring the carrom board",
      upiId: "zq40@okhdfc",
      organiserHeads: 2,
      splitAmong: "booked",
    },
  });

  await completeStay(market, stay);
  const review = await guest.call(writeReview, {
    params,
    body: { stars: 4, text: "My fortieth birthday was perfect here." },
  });
  await owner.call(replyToReview, {
    params: { id: review.id },
    body: { text: "Thanks, Zubeida!" },
  });
  await guest.call(sendReport, { body: { propertyId: property.id, reason: "The geyser sparked" } });
  await owner.call(sendReport, {
    body: { propertyId: property.id, reviewId: review.id, reason: "Zubeida meant five stars" },
  });

  const thread = await ask(guest, property, "Did we leave a brass lamp?");
  await say(owner, thread, "Is this yours, Zubeida?", { photoIds: [await uploadPhoto(owner)] });
  const problem = await reportProblem(guest, stay, { text: "The gardener shouted at us" });
  await (
    await signUpReviewer(market)
  ).call(closeProblem, {
    params: { id: problem.id },
    body: { outcome: "He has apologised to Zubeida" },
  });

  const said = ["brass lamp", "Is this yours", "gardener shouted", "has apologised"];
  const notes = ["turns forty", "Ammi uses", "carrom board", "fortieth birthday", "geyser sparked"];
  const ids = [email, phone, "zq40@okhdfc", "108234567890123456789"];
  return { guest, bookings: [stay], details: [...name.split(" "), ...ids, ...notes, ...said] };
}

/** The same for an owner, whose one completed stay is still to be paid out. */
export async function busyOwner(market: Marketplace, { guest }: Others) {
  const [name, email, phone] = ["Tejomayi Vemuganti", "tv.orchards@example.com", "9705566778"];
  const owner = await signUp(market, { name, email, phone });
  const form = {
    legalName: name,
    pan: "AQWPV7719K",
    bankHolder: "Sunehra Agro Farms",
    bankAccount: "91802005417731",
  };
  await passKyc(market, owner, form);

  const listing = {
    address: "Plot 9, Neredu Lane",
    directions: "Ask for Tejomayi",
    contactPhone: owner.phone!,
  };
  const file = await plainPhoto();
  const property = await publishListing(market, owner, {
    ...listing,
    instantBook: false,
    seasons: [seasonOf("2027-12-01", "2027-12-05", { name: `${name} is away` })],
    addOnPhotos: [{ ...(await storePhoto(market.deps, file)), addOnId: randomUUID() }],
    proofKind: "lease",
    proofKey: await storeDocument(market.deps, file),
  });
  await owner.call(recordOwnBooking, {
    params: { id: property.id },
    body: {
      ...nightsFrom(market, 60),
      guestName: "Cousin Harsha",
      amount: 0,
      note: "Owes me for diesel",
    },
  });

  const declined = await book(market, guest, property, nightsFrom(market, 10));
  await owner.call(rejectRequest, {
    params: { id: declined.id },
    body: { reason: `Ring me on ${phone}` },
  });
  const stay = await book(market, guest, property, nightsFrom(market, 2));
  const params = { id: stay.id };
  await owner.call(acceptRequest, { params, body: {} });
  await completeStay(market, stay);
  const review = await guest.call(writeReview, {
    params,
    body: { stars: 5, text: "A lovely orchard, and very quiet." },
  });
  await owner.call(replyToReview, {
    params: { id: review.id },
    body: { text: "Come for the jamuns" },
  });

  const thread = await ask(guest, property, "Thank you, Tejomayi!");
  await say(owner, thread, "Our custard apples", { photoIds: [await uploadPhoto(owner)] });
  await reportProblem(owner, stay, { text: "They trampled my tulsi" }, "owner");

  const said = ["custard apples", "my tulsi"];
  const notes = ["Neredu Lane", "Cousin Harsha", "for diesel", "the jamuns", ...said];
  const identity = [...name.split(" "), email, phone, form.pan, ...notes];
  return {
    owner,
    property,
    stay,
    details: { identity, bank: [form.bankHolder, form.bankAccount] },
  };
}

/** Rejected once first, with a reason that names the owner. */
async function passKyc(market: Marketplace, owner: Person, form: object) {
  const reviewer = await signUpReviewer(market);
  const params = { id: owner.id };
  async function submit() {
    await owner.call(kyc.submitKyc, { body: { ...kycForm, ...form }, file: await plainPhoto() });
    return (await reviewer.call(kyc.getKycCase, { params })).version;
  }
  const reason = `The ID doesn't say ${owner.name}`;
  await reviewer.call(kyc.rejectKyc, { params, body: { version: await submit(), reason } });
  await reviewer.call(kyc.approveKyc, { params, body: { version: await submit() } });
}
