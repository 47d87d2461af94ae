import { approveListing } from "@amrai/core/contract/listings";
import type { Farm } from "../../../dev/demo/farms/farm";
import { hyderabad } from "../../../dev/demo/farms/hyderabad";
import { submitFarm } from "../../../dev/demo/open-listings";
import type { Person as DemoPerson } from "../../../dev/demo/people";
import { verifiedOwner } from "../../../test/support/listings";
import { signUpReviewer } from "../../../test/support/people";
import type { Person } from "../../../test/support/people";
import type { BrowserMarketplace } from "../../support/browser-marketplace";

const palace: Farm = {
  name: "Sri Venkateswara Heritage Mango Orchards and Lakeside Palace",
  type: "estate",
  place: ["Venkatanarasimharajuvaripeta", "Medchal-Malkajgiri", "Telangana", "500078", 17.6, 78.57],
  bedrooms: 24,
  rupeesANight: 1_05_000,
  look: ["haveli", "boulders", "lawn", "golden"],
  hostsParties: true,
  about:
    "Three courtyards, a stepwell and four hundred mango trees, on the shore of a lake that fills with flamingos each winter. The durbar hall seats two hundred, and the kitchens have fed five generations of weddings.\n\nहमारे यहाँ हर मेहमान परिवार का हिस्सा है। सुबह की चाय झील के किनारे मिलती है।",
};

const kothi: Farm = {
  name: "श्री राधाकृष्ण आम्रकुंज फ़ार्महाउस एवं प्राकृतिक विश्रामगृह",
  type: "villa",
  place: ["सोहना", "Gurugram", "Haryana", "122103", 28.25, 77.07],
  bedrooms: 5,
  rupeesANight: 42_500,
  look: ["modern", "fields", "pool", "sunset"],
  onRequest: true,
  hostsParties: true,
  about:
    "अरावली की पहाड़ियों के बीच सरसों के खेतों से घिरा हुआ घर, जिसमें अपना तरणताल और बच्चों के खेलने के लिए बड़ा मैदान है।",
};

export type Places = Awaited<ReturnType<typeof openPlaces>>;

/** One owner's three places on sale: a long name at lakhs a night, one in Hindi, and a usual one. */
export async function openPlaces(market: BrowserMarketplace) {
  const reviewer = await signUpReviewer(market);
  const owner = await verifiedOwner(market, {
    name: "Lakshminarasimha Venkataramanan Chandrasekharan",
    phone: "98480 12345",
  });

  async function open(farm: Farm) {
    const listing = await submitFarm(inDemo(owner), farm);
    const { id, version } = listing;
    await reviewer.call(approveListing, { params: { id }, body: { version } });
    return listing;
  }
  return {
    owner,
    reviewer,
    palace: await open(palace),
    kothi: await open(kothi),
    grove: await open(hyderabad[0]!),
  };
}

/** A person in the shape that the demo's steps take. */
const inDemo = (person: Person): DemoPerson => ({
  ...person,
  call: (route, input, file) => person.call(route, { ...input, file }),
});
