import { approveKyc, getKycCase, submitKyc } from "@amrai/core/contract/kyc";
import * as api from "@amrai/core/contract/listings";
import type { Amenity } from "@amrai/core/listing";
import { seededDice } from "../pictures/dice";
import { drawPicture } from "../pictures/draw-picture";
import { drawSpecimenBill } from "../pictures/specimen-bill";
import { drawSpecimenId } from "../pictures/specimen-id";
import { bengaluru } from "./farms/bengaluru";
import { delhi } from "./farms/delhi";
import type { Farm } from "./farms/farm";
import { hyderabad } from "./farms/hyderabad";
import { mumbai } from "./farms/mumbai";
import { pune } from "./farms/pune";
import { listingOf } from "./listing-of";
import { declareNoGst, registerForGst } from "./owners-tax";
import type { People, Person } from "./people";

export type Place = api.Listing & { host: Person };

const regions = [hyderabad, delhi, mumbai, pune, bengaluru];
const demoOwnersFarms = hyderabad.slice(0, 3);

/** Takes every host through KYC, and every farm through the wizard and its review. */
export async function openListings({ owner, hosts, reviewer }: People): Promise<Place[]> {
  for (const host of [owner, ...hosts]) {
    const pan = await applyToHost(host);
    const params = { id: host.id };
    const { version } = await reviewer.call(getKycCase, { params });
    await reviewer.call(approveKyc, { params, body: { version } });
    await (host === owner
      ? registerForGst(host, pan, reviewer)
      : declareNoGst(host, regions[hosts.indexOf(host)]?.[0]));
  }

  const opened = hosts.map(async (regionalHost, region) => {
    const places: Place[] = [];
    for (const farm of regions[region] ?? []) {
      const host = demoOwnersFarms.includes(farm) ? owner : regionalHost;
      const listing = await submitFarm(host, farm);
      const { id, version } = listing;
      await reviewer.call(api.approveListing, {
        params: { id },
        body: { version, proofChecked: true },
      });
      places.push({ ...listing, host });
    }
    return places;
  });
  return (await Promise.all(opened)).flat();
}

export async function applyToHost({ name, call }: Person) {
  const dice = seededDice(name);
  const body = {
    legalName: name,
    pan: `ABCPX${dice.whole(1000, 9999)}Z`,
    idKind: "driving_licence",
    bankHolder: name,
    bankAccount: `00000000${dice.whole(1000, 9999)}`,
    ifsc: "HDFC0001234",
  } as const;
  await call(submitKyc, { body }, await drawSpecimenId(name));
  return body.pan;
}

export async function submitFarm(host: Person, farm: Farm) {
  const {
    id,
    amenities,
    addOns: [lunch],
    address,
    town,
  } = await host.call(api.createListing, { body: listingOf(farm) });
  const album = await drawAlbum(farm, amenities);
  for (const picture of album) await host.call(api.addPhoto, { params: { id } }, picture);
  if (lunch)
    await host.call(api.setAddOnPhoto, { params: { id, addOnId: lunch.id } }, album.at(-1));
  if (farm.hostsParties) {
    const bill = await drawSpecimenBill(host.name, `${address}, ${town}`);
    await host.call(api.setProof, { params: { id }, body: { kind: "electricity_bill" } }, bill);
  }
  return host.call(api.submitListing, { params: { id } });
}

function drawAlbum(
  { name, look: [architecture, landscape, cover, hour] }: Farm,
  amenities: Amenity[],
) {
  const estate = { name, architecture, landscape };
  const dice = seededDice(`album of ${name}`);
  const feature = (["pool", "bonfire", "orchard", "lawn"] as const).find(
    (scene) => scene !== cover && amenities.includes(scene),
  );
  return Promise.all([
    drawPicture(estate, cover, hour),
    drawPicture(estate, "living", dice.pick(["morning", "noon"])),
    drawPicture(
      estate,
      feature ?? "house",
      feature === "bonfire" ? "night" : dice.pick(["morning", "noon", "golden"]),
    ),
    drawPicture(estate, "bedroom", dice.pick(["morning", "noon", "dusk"])),
    drawPicture(estate, "veranda", dice.pick(["golden", "sunset", "morning"])),
  ]);
}
