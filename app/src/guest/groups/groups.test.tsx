import * as shortlists from "@amrai/core/contract/shortlists";
import * as trips from "@amrai/core/contract/trip-pages";
import { listWishlist } from "@amrai/core/contract/wishlist";
import { rupees } from "@amrai/core/money";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderScreen } from "../../../test/render-screen";
import { reply } from "../../../test/stand-in-api";
import { signOut } from "../../api/session";
import { readDraft } from "../../ui/forms/drafts";

const dates = { checkIn: "2027-02-12", checkOut: "2027-02-14" };
const place: any = {
  id: "5b0c1e52-7d1a-4c55-9a53-0f6f3f1d2a10",
  name: "Mango Grove Farm",
  town: "Moinabad",
  bedrooms: 4,
  cover: null,
  ratingAvg: 0,
  ratingCount: 0,
};
const plan = { title: "Reunion", ...dates, guests: 10, propertyIds: [place.id] };
const own = { ...plan, id: "reunion", token: "secret", cover: null, voterCount: 0 };
const stay = { slotId: null, slotName: null, total: rupees(26_250), perHead: rupees(2625) };
const shared = {
  ...plan,
  organiserName: "Asha",
  places: [{ ...place, stay, voterNames: [] }],
  voters: [],
  yourVote: null,
};

const kiran = {
  id: "kiran",
  name: "Kiran",
  heads: 2,
  share: rupees(5250),
  repaid: 0,
  due: rupees(5250),
};
const group: any = {
  ...dates,
  propertyName: place.name,
  organiserName: "Asha",
  message: null,
  upiId: "asha@ybl",
  organiserHeads: 8,
  bookedHeads: 10,
  comingHeads: 10,
  friends: [kiran],
  cost: { total: stay.total, organiserShare: rupees(21_000), unclaimed: { heads: 0, share: 0 } },
};

const press = async (name: string | RegExp, role = "button") =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

test("an organiser opens a shortlist and turns it into a day out, beside another device's edit", async () => {
  const stored = { ...own };
  const { requests } = await renderScreen("/shortlists", {
    now: "2027-01-10T06:00:00Z",
    replies: [
      reply(shortlists.listShortlists, { items: [stored], nextCursor: null }),
      reply(shortlists.getSharedShortlist, shared),
      reply(shortlists.changeShortlist, own),
      reply(listWishlist, { items: [], nextCursor: null }),
    ],
  });
  await press(/Reunion/);
  await screen.findByText(/₹2,625.00 a head/);
  await press("Manage shortlist");
  await press("Change dates, guests or places");
  expect(await screen.findByRole("checkbox", { name: /Mango Grove Farm/ })).toBeChecked();
  await press("Day out", "tab");
  stored.guests = 14;
  await press("Save");
  expect(requests.find(({ route }) => route === shortlists.changeShortlist).body).toEqual({
    ...plan,
    guests: 14,
    checkOut: null,
  });
});

test("a trip page's new message keeps a UPI ID that another device changed meanwhile", async () => {
  const standing = { group: { ...group, splitAmong: "booked", token: "secret", shareable: true } };
  const { requests } = await renderScreen("/trips/booking/group", {
    replies: [reply(trips.getTripGroup, standing), reply(trips.saveTripPage, standing)],
  });
  await press(/^Edit/);
  await fireEventAsync.changeText(
    await screen.findByLabelText("Message (optional)"),
    "Bring towels",
  );
  standing.group.upiId = "asha@okaxis";
  await press("Save");
  expect(requests.find(({ route }) => route === trips.saveTripPage).body).toMatchObject({
    message: "Bring towels",
    upiId: "asha@okaxis",
  });
});

test("a friend with no account answers, and is handed to a UPI app", async () => {
  const page = {
    ...group,
    id: "page",
    town: place.town,
    cover: null,
    rules: "",
    partyRules: null,
    you: null,
    startsAt: "2027-02-12T06:30:00Z",
    endsAt: "2027-02-14T04:30:00Z",
    arrival: { address: "Survey 42", directions: "", lat: 17.3, lng: 78.2 },
  };
  const upiLink = "upi://pay?pa=asha@ybl&am=5250.00";
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderScreen("/trip-pages/secret", {
    user: null,
    replies: [
      reply(trips.getTripPage, page),
      reply(trips.sendRsvp, () => Object.assign(page, { you: { ...kiran, upiLink } })),
    ],
  });
  expect(await screen.findByText("Survey 42, Moinabad")).toBeOnTheScreen();
  await press("Say if you're coming");
  await fireEventAsync.changeText(screen.getByLabelText("Your name"), "Kiran");
  await press("Send");
  await press("Pay Asha ₹5,250.00");
  await screen.findByLabelText("UPI QR code");
  await press("Open a UPI app");
  expect(openURL).toHaveBeenCalledWith(upiLink);
});

test("an organiser ticks off the share that is on screen", async () => {
  const standing = { group: { ...group, token: "secret", shareable: true } };
  const { requests } = await renderScreen("/trips/booking/group", {
    replies: [reply(trips.getTripGroup, standing), reply(trips.recordRepayment, standing)],
  });
  await press("Kiran has settled up", "checkbox");
  expect(requests.find(({ route }) => route === trips.recordRepayment).body).toEqual({
    repaid: kiran.share,
  });
});

test("a reminder for WhatsApp names only those who have yet to pay", async () => {
  const friends = [kiran, { ...kiran, id: "dev", name: "Dev", paid: kiran.share, due: 0 }];
  const standing = { group: { ...group, friends, token: "secret", shareable: true } };
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderScreen("/trips/booking/group", { replies: [reply(trips.getTripGroup, standing)] });
  await press("Remind them on WhatsApp");
  expect(new URL(openURL.mock.lastCall![0]).searchParams.get("text")).toMatch(
    /Mango Grove Farm\.\nKiran: ₹5,250.00\n\S+\/trip-pages\/secret$/,
  );
});

test("signing out forgets a friend's name, and keeps the key to their answers", async () => {
  const { requests } = await renderScreen("/shortlists/secret", {
    replies: [reply(shortlists.getSharedShortlist, shared), reply(shortlists.castVote, shared)],
  });
  await press(`Vote for ${place.name}`);
  await fireEventAsync.changeText(await screen.findByLabelText("Your name"), "Kiran");
  await press("Add my vote");
  const key = requests.find(({ route }) => route === shortlists.castVote).headers["friend-key"];

  await act(async () => signOut());
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const onDevice = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(onDevice).toContain(key);
  expect(onDevice).not.toContain("Kiran");
  expect(readDraft("friend")).toEqual({ key });
});

test.each([
  [{ chosen: true }, "Decided: this is the one."],
  [{ held: true }, "Held for you while it is paid for."],
])("a shortlist's place that is %o reads %s", async (standing, words) => {
  const places = [{ ...shared.places[0], stay: null, obstacle: "No longer free", ...standing }];
  const replies = [reply(shortlists.getSharedShortlist, { ...shared, places })];
  await renderScreen("/shortlists/secret", { user: null, replies });
  expect(await screen.findByText(words)).toBeOnTheScreen();
});
