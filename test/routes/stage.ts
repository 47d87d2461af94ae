import { endSession } from "@amrai/core/contract/accounts";
import { removeMember } from "@amrai/core/contract/teams";
import { withdrawRole } from "@amrai/server/features/accounts/roles";
import { numberDocuments } from "@amrai/server/features/tax/issue-documents";
import { FeedFailure } from "@amrai/server/ports/feeds";
import { sampleCompany } from "../../dev/demo/company";
import { openingDay, privateDetails, profiles } from "../furnished/details";
import { furnish } from "../furnished/furnish";
import { takeSnapshot } from "../furnished/snapshot";
import { gatherFriends } from "../furnished/stays";
import { book, hold, longWeekend } from "../support/bookings";
import { calendarOf, startFeedSite } from "../support/feeds";
import { plainPhoto, publishListing } from "../support/listings";
import { signIn, signUp, signUpReviewer } from "../support/people";
import { startMarketplace } from "../support/start-marketplace";
import type { Marketplace } from "../support/start-marketplace";
import { joinTeam } from "../support/teams";

export type Stage = Awaited<ReturnType<typeof setStage>>;

/** A furnished marketplace, and strangers with records of their own. */
export async function setStage() {
  const market = await startMarketplace({ now: openingDay, frozen: true, settings: sampleCompany });
  const site = await startFeedSite();
  const newFeed = site.publish(calendarOf()).address;
  fetchOnlyFrom(market, new URL(newFeed).origin);
  const records = await furnish(market, site);
  const strangers = await bringStrangers(market);
  const team = await bringTeam(market, records, strangers);
  await numberDocuments(market.deps);
  const snapshot = await takeSnapshot(market.env.DATABASE_URL);
  const { tokens, tripLink, shortlistLink, exportLink, feedAddress } = records;
  const links = [tripLink, shortlistLink, exportLink, feedAddress, records.invitationLink];
  const bookings = [records.requested, records.held, records.reviewed, records.unreviewed];

  return {
    ...records,
    market,
    strangers,
    team,
    snapshot,
    newFeed,
    file: await plainPhoto(),
    secrets: [...privateDetails, ...Object.values(tokens), ...links, ...bookings],
    async close() {
      site.close();
      await snapshot.close();
      await market.close();
    },
  };
}

async function bringStrangers(market: Marketplace) {
  const guest = await signUp(market, { name: "Vikram Bose", phone: "9000000001" });
  const owner = await signUp(market, { name: "Sunita Gill", phone: "9000000002" });
  const property = await publishListing(market, owner, {
    name: "Neem Creek",
    address: "Plot 7, Lake Road",
    directions: "",
    contactPhone: "+919000000002",
    lat: 17.5,
    lng: 78.5,
  });
  const confirmed = await book(market, guest, property, longWeekend(market));
  const held = await hold(guest, property, longWeekend(market, 45));
  const { shortlist } = await gatherFriends(market, guest, confirmed);

  const reviewer = await signUpReviewer(market, { name: "Imran Shah" });
  const formerReviewer = await signUpReviewer(market, { name: "Tara Joshi" });
  await withdrawRole(market.db, formerReviewer.id, "reviewer");
  const signedOut: Record<string, string> = {};
  for (const role of ["guest", "owner", "applicant", "reviewer"] as const) {
    const device = await signIn(market, profiles[role].email);
    await device.call(endSession);
    signedOut[role] = device.token;
  }
  const records = { property: property.id, confirmed: confirmed.id, held: held.id, shortlist };
  return { guest, owner, reviewer, formerReviewer, signedOut, ...records };
}

async function bringTeam(
  market: Marketplace,
  { tokens, property: id, draft, caretaker }: Awaited<ReturnType<typeof furnish>>,
  strangers: Awaited<ReturnType<typeof bringStrangers>>,
) {
  const owner = market.as(tokens.owner);
  const coHost = await signUp(market, { name: "Arjun Reddy" });
  const removed = await signUp(market, { name: "Dev Patil" });
  const elsewhere = await signUp(market, { name: "Noor Khan" });
  await joinTeam(owner, { id: draft }, "caretaker", market.as(caretaker.token));
  await joinTeam(strangers.owner, { id: strangers.property }, "co_host", elsewhere);
  for (const place of [{ id }, { id: draft }]) {
    await joinTeam(owner, place, "co_host", coHost);
    await joinTeam(owner, place, "co_host", removed);
    await owner.call(removeMember, { params: { ...place, memberId: removed.id } });
  }
  return { coHost, caretaker, removed, elsewhere };
}

/** No address that a test makes up may lead anywhere but the test's own site. */
function fetchOnlyFrom({ deps }: Marketplace, origin: string) {
  const { feeds } = deps;
  deps.feeds = {
    fetch: (address, ...rest) =>
      URL.parse(address)?.origin === origin
        ? feeds.fetch(address, ...rest)
        : Promise.reject(new FeedFailure("no_site")),
    redirectOf: () => Promise.resolve(null),
  };
}
