import { sendEmailCode } from "@amrai/core/contract/accounts";
import * as bookings from "@amrai/core/contract/bookings";
import * as listings from "@amrai/core/contract/listings";
import { askOwner } from "@amrai/core/contract/messages";
import { getPaymentAvailability } from "@amrai/core/contract/payments";
import { getAvailability, getProperty } from "@amrai/core/contract/property-page";
import { searchProperties } from "@amrai/core/contract/search";
import { hourMs } from "@amrai/core/dates";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Linking, Platform } from "react-native";
import { renderScreen } from "../../test/render-screen";
import { listing } from "../../test/sample-listing";
import { answerWith, refusal, reply } from "../../test/stand-in-api";
import * as sample from "../../test/stays";
import { appRelease, appVersion, useIsOutdated } from "../api/app-version";
import { queryClient } from "../api/query-client";
import type { DeviceServices } from "../device/services";
import { queueMessage } from "../shared/messages/outbox";
import { forgetDrafts } from "../ui/forms/drafts";
import { App } from "./app";

const farmhouse = [
  reply(getProperty, sample.property),
  reply(getAvailability, sample.availability),
  reply(bookings.getQuote, sample.quote),
  reply(getPaymentAvailability, { available: true }),
];
const quit = jest.spyOn(BackHandler, "exitApp").mockReturnValue();
afterEach(() => {
  quit.mockClear();
  useIsOutdated.setState(false);
});

describe("Android's Back, or the iOS swipe,", () => {
  test("steps back through the wizard, and leaves it only from its first step", async () => {
    const replies = [reply(listings.getListing, { ...listing, status: "draft" })];
    await renderScreen("/host/listings/grove/edit/location", { replies });
    await screen.findByText("Step 2 of 6");
    await goBack();
    expect(screen.getByText("Step 1 of 6")).toBeOnTheScreen();
    await goBack();
    expect(screen.getByRole("tab", { name: "Explore" })).toBeOnTheScreen();
  });

  test("does not stand in the way of the wizard's own exit", async () => {
    const replies = [reply(listings.getListing, { ...listing, status: "draft" })];
    await renderScreen("/host/listings/grove/edit/photos", { replies });
    await press("Save and exit");
    expect(screen.queryByText(/^Step \d of 6/)).toBeNull();
  });

  test("leads from the code to the email", async () => {
    await renderScreen("/trips", { user: null, replies: [reply(sendEmailCode)] });
    await press("Sign in");
    await fireEventAsync.changeText(
      await screen.findByLabelText(/^Email( or|$)/),
      "asha@example.com",
    );
    await press("Email me a code");
    await screen.findByText("Check your email");
    await goBack();
    expect(screen.getByLabelText(/^Email( or|$)/)).toHaveDisplayValue("asha@example.com");
  });

  test("leads from a link that started the app to the tabs", async () => {
    await renderScreen("/stays/farm", { user: null, replies: farmhouse });
    await screen.findAllByText(sample.property.name);
    await goBack();
    expect(screen.getByRole("tab", { name: "Explore" })).toBeOnTheScreen();
  });
});

if (Platform.OS === "android") {
  test("Back closes a sheet, then the map, and only then the app", async () => {
    const nothing = { items: [], nextCursor: null } as any;
    await renderScreen("/explore?view=map", { replies: [reply(searchProperties, nothing)] });
    await press("Where to?");
    expect(screen.queryByText("Show list")).toBeNull();
    await goBack();
    expect(screen.getByText("Show list")).toBeOnTheScreen();
    await goBack();
    expect(screen.queryByText("Show list")).toBeNull();
    expect(quit).not.toHaveBeenCalled();
    await goBack();
    expect(quit).toHaveBeenCalled();
  });
}

test("a link opens, however slowly the phone hands it over", async () => {
  const { services } = await renderScreen("/explore");
  const slowly = () => new Promise<string>((give) => setTimeout(give, 900, "amrai://policy"));
  jest.mocked(Linking.getInitialURL).mockImplementation(slowly);
  await restart(services);
  expect(screen.getByText("Strict")).toBeOnTheScreen();
});

describe("an app that the phone ended during a payment", () => {
  const onHold = "Your dates are on hold";

  async function startPaying() {
    const paymentSheet = { open: jest.fn(() => new Promise<never>(() => {})) };
    const held = [bookings.createBooking, bookings.getBooking].map((to) => reply(to, sample.hold));
    const { services } = await renderScreen(`/stays/farm/checkout?${sample.chosenStay}`, {
      replies: [...farmhouse, ...held],
      services: { paymentSheet },
      now: sample.now,
    });
    fireEvent.press(await screen.findByText("Pay ₹34,650.00"));
    await waitFor(() => expect(paymentSheet.open).toHaveBeenCalled());
    return services;
  }

  test("reopens on that trip once, even if it is handed its first link again", async () => {
    const services = await startPaying();
    await restart(services);
    expect(screen.getByText(onHold)).toBeOnTheScreen();
    await restart(services);
    expect(screen.queryByText(onHold)).toBeNull();
  });

  test.each([
    [0, true],
    [2, false],
  ])("started by its icon %i hours later, reopens on the trip: %s", async (hours, isOnTrip) => {
    const services = await startPaying();
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
    jest.setSystemTime(Date.now() + hours * hourMs);
    await restart(services);
    expect(screen.queryByText(onHold) !== null).toBe(isOnTrip);
    if (isOnTrip) await goBack();
    expect(screen.getByRole("tab", { name: "Explore" })).toBeOnTheScreen();
  });
});

describe("an old or bad release", () => {
  test("names its version, and gives way to the update screen when that is refused", async () => {
    const replies = [refusal(bookings.listTrips, 426, { code: "app_outdated" })];
    const { requests, services } = await renderScreen("/trips", { replies });
    await press("Update Amrai");
    await waitFor(() => expect(services.updater.update).toHaveBeenCalled());
    expect(requests[0]!.headers["x-app-version"]).toBe(appVersion);
    expect(screen.queryByRole("tab")).toBeNull();
  });

  test.each([
    [appRelease, true],
    ["0.9", false],
  ])("finds a trip that release %s saved, and shows it: %s", async (release, isShown) => {
    const replies = [reply(bookings.getBooking, sample.confirmed)];
    const { services } = await renderScreen("/trips/1", { replies, now: sample.now });
    await settle();
    const saved = (await AsyncStorage.getItem("amrai.replies"))!;
    await AsyncStorage.setItem("amrai.replies", saved.replace(`"${appRelease} `, `"${release} `));
    answerWith([refusal(bookings.getBooking, 503)], sample.now);
    await restart(services);
    expect(screen.queryByText(/You're going to/) !== null).toBe(isShown);
  });

  test("reports a screen's fault, and tries again with a fresh reply", async () => {
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    let booking: any = { ...sample.confirmed, timeline: undefined };
    const replies = [reply(bookings.getBooking, () => booking)];
    const { services } = await renderScreen("/trips/1", { replies, now: sample.now });
    await screen.findByText("Something went wrong");
    expect(services.crashReporter.report).toHaveBeenCalledWith(
      expect.objectContaining({ type: "TypeError", screen: "Trip" }),
    );

    booking = sample.confirmed;
    await press("Try again");
    await settle();
    expect(screen.getByText(/You're going to/)).toBeOnTheScreen();
  });

  test("reports a rejection that nothing handled, and what an earlier run couldn't send", async () => {
    const enablePromiseRejectionTracker = jest.fn();
    Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
    const { crashReporter } = (await renderScreen("/policy")).services;
    Reflect.deleteProperty(globalThis, "HermesInternal");
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new TypeError("No trip"));

    expect(crashReporter.report).toHaveBeenCalledWith(
      expect.objectContaining({ type: "TypeError" }),
    );
    expect(crashReporter.sendKept).toHaveBeenCalled();
  });

  test("reports an uncaught error without its words, before the app closes", async () => {
    const close = jest.fn();
    ErrorUtils.setGlobalHandler(close);
    const { services } = await renderScreen("/policy");
    const error = new RangeError("No trip for asha@example.com at\nMoinabad:12:30");
    error.stack = `${error}\n    at pay (address at /data/asha/index.android.bundle:1:52)\n    at map (native)`;
    ErrorUtils.getGlobalHandler()(error, true);

    expect(services.crashReporter.report).toHaveBeenCalledWith({
      type: "RangeError",
      frames: ["index.android.bundle:1:52"],
    });
    expect(close).not.toHaveBeenCalled();
    await settle();
    expect(close).toHaveBeenCalledWith(error, true);
  });
});

test("someone who writes to an owner before any booking is asked to allow pushes", async () => {
  const register = jest.fn(async () => null);
  const push = { register, onOpen: () => () => {}, onReceive: () => () => {} };
  const replies = [reply(askOwner, { threadId: "thread" })];
  await renderScreen("/profile", { replies, services: { push } });
  await settle();
  expect(register).not.toHaveBeenCalledWith({ ask: true });

  const to = { propertyId: "grove", stay: { guests: 2 } };
  await act(async () => queueMessage({ to, text: "Is the pool heated?", photos: [] }));
  await settle();
  expect(register).toHaveBeenCalledWith({ ask: true });
});

async function press(text: string) {
  await fireEventAsync.press(await screen.findByText(text));
}

async function settle() {
  for (let turn = 0; turn < 4; turn++) await act(() => jest.advanceTimersByTimeAsync(500));
}

/** As each phone's native side does it. iOS swipes away any screen but the first, unless told not to. */
async function goBack() {
  if (Platform.OS === "android")
    return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  const [, ...swipeable] = screen.root.findAll(
    ({ type, props }) => String(type) === "RNSScreen" && props.onNativeDismissCancelled,
  );
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = swipeable.at(-1)!.props;
  const tell = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  await act(async () => tell({ nativeEvent: { dismissCount: 1 } }));
}

/** Starts the app again with only what it has saved. */
async function restart(services: DeviceServices) {
  await screen.unmountAsync();
  forgetDrafts();
  queryClient.clear();
  await renderAsync(<App services={services} />);
  await settle();
}
