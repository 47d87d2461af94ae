import { acceptAgreements } from "@amrai/core/contract/agreements";
import { getKyc, getKycCase, listKycQueue } from "@amrai/core/contract/kyc";
import * as api from "@amrai/core/contract/listings";
import { previewProperty } from "@amrai/core/contract/property-page";
import { listingStatusNames } from "@amrai/core/listing";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { Linking } from "react-native";
import { catchUploads } from "../../../test/native-uploads";
import { renderScreen } from "../../../test/render-screen";
import { kyc, kycCase, listing } from "../../../test/sample-listing";
import { refusal, reply } from "../../../test/stand-in-api";
import { property } from "../../../test/stays";
import { keepFile } from "../../device/picked-files";
import type { PhotoPick } from "../../device/services";
import { readDraft, writeDraft } from "../../ui/forms/drafts";

const page = "/host/listings/grove";
const draft: api.Listing = { ...listing, status: "draft", photos: [], cover: null };
const picked = new File(Paths.cache, "pool.jpg");
const kept = new File(Paths.document, "uploads", "pool.jpg");
const pool = { uri: picked.uri, name: "pool.jpg", type: "image/jpeg", size: 4000 };

beforeEach(() => {
  picked.create({ overwrite: true });
  if (kept.exists) kept.delete();
});

const press = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole("button", { name }));
const type = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
const picking = (result: PhotoPick) => ({
  photoPicker: { hasCamera: true, pick: async () => result },
});

test.each([
  ["/host/verification", "Pending"],
  ["/host/verification/correction", "Government ID"],
  ["/host/verification/bank", "Email me a code"],
  ["/host/listings/new", "Tell us about your place"],
  [page, "Pause listing"],
  [`${page}/edit/location`, "Map pin"],
  [`${page}/edit/rooms`, "Bedrooms"],
  [`${page}/edit/amenities`, "Private pool"],
  [`${page}/edit/photos`, "Any change to photos needs a review"],
  [`${page}/edit/pricing`, "₹8,100.00"],
  [`${page}/preview`, property.name],
  [`${page}/slots`, "No slots yet"],
  [`${page}/add-ons`, "No add-ons yet"],
  [`${page}/visitors`, "Fee per visitor"],
  [`${page}/party-rules`, "Music stops at"],
])("%s shows on a phone", async (path, text) => {
  await renderScreen(path, {
    replies: [
      reply(api.getListing, listing),
      reply(getKyc, { kyc }),
      reply(previewProperty, property),
    ],
  });
  expect(await screen.findByText(text)).toBeVisible();
});

test("a draft with no capacity leads from its prices to its rooms", async () => {
  await renderScreen(`${page}/edit/pricing`, {
    replies: [reply(api.getListing, { ...listing, status: "draft", maxGuests: 0, baseGuests: 0 })],
  });
  await press("Set your capacity");
  expect(await screen.findByText("Bedrooms")).toBeVisible();
});

test.each(Object.entries(listingStatusNames))(
  "a listing that is %s says %s",
  async (status, name) => {
    await renderScreen(page, {
      replies: [reply(api.getListing, { ...listing, status } as api.Listing)],
    });
    expect(await screen.findByText(name)).toBeVisible();
  },
);

test("KYC needs consent and the account number twice, sends the ID as a file, and keeps neither on the phone", async () => {
  const uploads = catchUploads();
  const { requests } = await renderScreen("/host/verification", {
    replies: [reply(getKyc, { kyc: null }), reply(acceptAgreements, { accepted: [], due: [] })],
    services: picking({ status: "picked", files: [pool] }),
  });
  await type("PAN", "abcpr1234f");
  await type("Account number", "50100234567890");
  await type("Confirm account number", "50100234567891");
  await type("IFSC", "hdfc0001234");
  await press("Take a photo");
  await press("Submit for verification");
  await screen.findByText("We need your consent to verify you.");
  await fireEventAsync.press(screen.getByText("I agree to the Host terms"));
  await press("Submit for verification");
  await screen.findByText("The two account numbers don't match.");
  const kept = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(kept).toContain("hdfc0001234");
  expect(kept).not.toMatch(/abcpr|5010023|pool/);

  await type("Confirm account number", "5010 0234 567890");
  // Not awaited, since the press ends only when the upload has been answered.
  fireEvent.press(screen.getByRole("button", { name: "Submit for verification" }));
  await waitFor(() => expect(uploads).toHaveLength(1));
  expect(requests.find(({ route }) => route === acceptAgreements)?.body.shown).toMatchObject([
    { agreement: "kycConsent" },
    { agreement: "hostTerms" },
  ]);
  expect(uploads[0]!.parts).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ fieldName: "pan", string: "ABCPR1234F" }),
      expect.objectContaining({ fieldName: "file", uri: pool.uri }),
    ]),
  );
  await uploads[0]!.answer(200, { kyc });
  await screen.findByText("Pending");
  expect(picked.exists).toBe(false);
});

test.each([
  ["Asha Rao", "Asha Rao"],
  ["आशा राव", ""],
])("KYC starts the account holder of %s as %j, which a bank would take", async (name, holder) => {
  await renderScreen("/host/verification", {
    user: { name },
    replies: [reply(getKyc, { kyc: null })],
  });
  expect(await screen.findByLabelText("Account holder")).toHaveProp("value", holder);
});

test("an upload shows its progress, and after a lost signal waits through other steps to be tried again", async () => {
  const uploads = catchUploads();
  await renderScreen(`${page}/edit/photos`, {
    replies: [reply(api.getListing, draft)],
    services: picking({ status: "picked", files: [pool] }),
  });
  await press("Add photos");
  expect(uploads[0]).toMatchObject({
    url: expect.stringMatching(/\/v1\/host\/properties\/grove\/photos$/),
    headers: { authorization: "Bearer token" },
    parts: [
      { fieldName: "uploadKey", string: expect.stringMatching(/^[\da-f-]{36}$/) },
      { fieldName: "keepApproval", string: "true" },
      {
        uri: kept.uri,
        headers: {
          "content-type": "image/jpeg",
          "content-disposition": expect.stringContaining('name="file"; filename="pool.jpg"'),
        },
      },
    ],
  });
  await uploads[0]!.report(1000, 4000);
  expect(screen.getByLabelText("Uploading pool.jpg")).toHaveAccessibilityValue({ now: 25 });

  await uploads[0]!.loseSignal();
  await uploads[1]!.loseSignal();
  expect(readDraft("uploads")).toMatchObject([{ listingId: "grove", file: { uri: kept.uri } }]);
  await press("Next");
  await screen.findByText("Set your prices");
  await press("Back");
  await press("Try again");
  expect(uploads[2]!.parts).toEqual(uploads[0]!.parts);
  await uploads[2]!.answer(201, { ...draft, version: 4, photos: listing.photos.slice(0, 1) });
  await screen.findByText("Cover");
  expect(screen.queryByText("pool.jpg")).toBeNull();
});

test("a damaged or oversized photo is explained, and is not tried again", async () => {
  const uploads = catchUploads();
  const files = [pool, { ...pool, name: "huge.jpg", size: 11_000_000 }];
  await renderScreen(`${page}/edit/photos`, {
    replies: [reply(api.getListing, draft)],
    services: picking({ status: "picked", files }),
  });
  await press("Add photos");
  await uploads[0]!.answer(400, { error: { code: "invalid", message: "This photo is damaged." } });
  expect(screen.getByText("This photo is damaged.")).toBeVisible();
  expect(screen.getByText(/This photo is over 10 MB/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  expect(uploads).toHaveLength(1);
});

test("an upload carries on after a restart, and asks before it takes the listing off sale", async () => {
  const uploads = catchUploads();
  await renderScreen(`${page}/edit/photos`, { replies: [reply(api.getListing, listing)] });
  await screen.findByText("Any change to photos needs a review");
  writeDraft("uploads", [{ key: "before", listingId: "grove", file: keepFile(pool) }]);
  await press("Change photos");
  const fields = (index: number) =>
    uploads[index]!.parts.map((part: any) => part.string ?? part.uri);
  expect(fields(0)).toEqual(["before", "true", kept.uri]);

  await uploads[0]!.answer(409, { error: { code: "needs_review", message: "It needs a review." } });
  await press("Add and send for review");
  expect(fields(1)).toEqual(["before", "false", kept.uri]);
  await uploads[1]!.answer(201, listing);
  expect([kept.exists, readDraft("uploads")]).toEqual([false, undefined]);
});

test("a new name asks before it undoes an approval that the owner has not seen", async () => {
  const { requests } = await renderScreen(`${page}/edit/basics`, {
    replies: [
      reply(api.getListing, { ...listing, status: "in_review" }),
      refusal(api.editListing, 409, { code: "needs_review" }),
    ],
  });
  await type("Property name", "Jamun Court");
  await press("Save");
  await press("Save and send for review");
  const terms = () => requests.flatMap(({ query }) => query.keepApproval ?? []);
  await waitFor(() => expect(terms()).toEqual(["true", "false"]));
});

test("photos past the limit are not dropped in silence", async () => {
  const uploads = catchUploads();
  const photos = Array.from({ length: 29 }, (_, id) => ({ ...listing.photos[0]!, id: `${id}` }));
  const files = [pool, { ...pool, name: "lawn.jpg" }];
  await renderScreen(`${page}/edit/photos`, {
    replies: [reply(api.getListing, { ...draft, photos })],
    services: picking({ status: "picked", files }),
  });
  await press("Add photos");
  expect(screen.getByText("lawn.jpg")).toBeVisible();
  expect(screen.getByText("Not added: a listing has at most 30 photos.")).toBeVisible();
  expect(uploads).toHaveLength(1);
});

describe("saving", () => {
  /** A listing that takes edits, and that another device can change. */
  async function open(path: string, from: Partial<api.Listing> = {}) {
    const stored = { ...listing, ...from };
    const { requests } = await renderScreen(path, {
      replies: [
        reply(api.getListing, () => stored),
        reply(api.editListing, ({ body }) => Object.assign(stored, body)),
        reply(getKyc, { kyc }),
      ],
    });
    const edits = () =>
      requests.filter(({ route }) => route === api.editListing).map(({ body }) => body);
    return { stored, edits };
  }

  test("a fee leaves alone the prices that were not touched", async () => {
    const { edits } = await open(`${page}/edit/pricing`);
    await type("Cleaning fee", "2500");
    await press("Save");
    await waitFor(() => expect(edits()).toEqual([{ cleaningFee: 2500_00 }]));
  });

  test("an add-on keeps one that was added elsewhere", async () => {
    const { stored } = await open(`${page}/add-ons`);
    await press("Bonfire");
    stored.addOns = [{ id: "dj", name: "DJ", price: 5000_00, per: "booking" }];
    await type("Price", "800");
    await press("Save");
    await waitFor(() => expect(stored.addOns).toMatchObject([{ name: "DJ" }, { name: "Bonfire" }]));
  });

  test("a visitor's fee leaves alone the number of visitors", async () => {
    const { edits } = await open(`${page}/visitors`);
    await type("Fee per visitor", "350");
    await press("Save");
    await waitFor(() => expect(edits()).toEqual([{ visitorFee: 350_00 }]));
  });

  test("discounts keep one that was added elsewhere, and not one that was removed here", async () => {
    const [removed, added] = [5, 10].map((minNights) => ({ minNights, percent: 25 }));
    const { stored } = await open(`${page}/discounts`, { discounts: [removed!] });
    await press(/^Remove/);
    await press("Add a discount");
    stored.discounts = [removed!, added!];
    await press("Save");
    await waitFor(() => expect(stored.discounts).toEqual([{ minNights: 3, percent: 10 }, added]));
  });

  test("a deposit keeps a party rule that was changed elsewhere", async () => {
    const partyRules: any = {
      occasions: [],
      musicUntil: null,
      deposit: 0,
      pets: false,
      alcohol: false,
      nonVegetarian: false,
      outsideCaterers: false,
    };
    const { stored } = await open(`${page}/party-rules`, { partyRules });
    await type("Deposit", "5000");
    stored.partyRules = { ...partyRules, pets: true };
    await press("Save");
    await waitFor(() => expect(stored.partyRules).toMatchObject({ pets: true, deposit: 5000_00 }));
  });

  test("a location is refused while its map link can't be read", async () => {
    const { edits } = await open(`${page}/edit/location`);
    await type("Coordinates", "https://example.com/my-farm");
    await press("Save");
    expect(await screen.findByRole("alert")).toHaveTextContent(/can't read that/);
    expect(edits()).toEqual([]);
  });

  test.each([
    ["Contact phone", "98765", /number/],
    ["Coordinates", "17.6, 7.71", /in India/],
  ])("and exiting with a wrong %s says that it is not saved", async (label, text, problem) => {
    const { edits } = await open(`${page}/edit/location`, { status: "draft" });
    await type("Town or village", "Chevella");
    await type(label, text);
    await press("Save and exit");
    await screen.findByText(/Part of Location isn't saved yet/);
    expect(edits()).toEqual([{ town: "Chevella" }]);

    await press("Continue setup");
    expect(await screen.findByRole("alert")).toHaveTextContent(problem);
  });

  test("and continuing the setup asks for amenities before photos", async () => {
    await open(page, { ...draft, amenities: [], rules: "", unfinishedSteps: ["photos"] });
    await press("Continue setup");
    expect(await screen.findByText("What does it offer?")).toBeVisible();
  });

  test("a first step that was changed after a lost reply makes one draft", async () => {
    const create = jest.fn().mockRejectedValue(new TypeError());
    const edit = jest.fn(() => draft);
    await renderScreen("/host/listings/new", {
      replies: [
        reply(api.createListing, create),
        reply(api.editListing, edit),
        reply(api.getListing, draft),
      ],
    });
    await type("Property name", "Twin Farm");
    await press("Save and exit");
    await screen.findByText(/We got no answer/);
    create.mockResolvedValue(draft);
    await type("Property name", "Twin Farms");
    await press("Save and exit");

    await waitFor(() =>
      expect(edit.mock.calls).toMatchObject([[{ body: { name: "Twin Farms" } }]]),
    );
    expect(create.mock.lastCall).toEqual(create.mock.calls[0]);
  });
});

test("a denied camera explains itself and leads to the settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await renderScreen(`${page}/edit/photos`, {
    replies: [reply(api.getListing, draft)],
    services: picking({ status: "denied" }),
  });
  await press("Take a photo");
  await screen.findByText(/needs your camera to add photos of your place/);
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();
});

test("a reviewer must look again when a listing changes while it is open", async () => {
  let version = 0;
  const owner = { ...kycCase, kycStatus: "verified" } as const;
  const { requests } = await renderScreen("/staff/reviews?open=grove", {
    user: { roles: ["reviewer"] },
    replies: [
      reply(api.getListingCase, () => ({
        listing: { ...listing, status: "in_review", version: ++version },
        owner,
        changes: null,
      })),
      refusal(api.approveListing, 409, { code: "changed" }),
    ],
  });
  await press("Approve");
  await press("I have checked it");
  await press("Approve");
  const approvals = () =>
    requests.filter(({ route }) => route === api.approveListing).map(({ body }) => body);
  await waitFor(() => expect(approvals()).toEqual([{ version: 1 }, { version: 2 }]));
  await screen.findByText("I have checked it");
});

test("a KYC case opens from the queue, without opening the ID photo", async () => {
  const { requests } = await renderScreen("/staff/reviews?tab=kyc", {
    user: { roles: ["reviewer"] },
    replies: [
      reply(listKycQueue, { items: [kycCase], nextCursor: null }),
      reply(getKycCase, kycCase),
    ],
  });
  await press(/Meera Reddy/);
  await screen.findByText("ABCPR1234F");
  expect(requests.filter(({ path }) => path.endsWith("/document"))).toEqual([]);
});

test("a proof that a reviewer passed over is not said to await checking", async () => {
  await renderScreen(`${page}/proof`, {
    replies: [reply(api.getListing, { ...listing, proofKind: "lease", proofChecked: false })],
  });
  expect(await screen.findByText(/^We haven't confirmed it/)).toBeVisible();
});
