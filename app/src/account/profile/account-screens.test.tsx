import * as accounts from "@amrai/core/contract/accounts";
import { getConfig } from "@amrai/core/contract/config";
import * as inbox from "@amrai/core/contract/notifications";
import { deleteMe } from "@amrai/core/contract/privacy";
import * as ways from "@amrai/core/contract/sign-in-ways";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Button, Linking } from "react-native";
import { renderScreen } from "../../../test/render-screen";
import { refusal, reply } from "../../../test/stand-in-api";
import { keyOf } from "../../api/queries";
import { queryClient } from "../../api/query-client";
import { useSession } from "../../api/session";

const press = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole("button", { name }));
const type = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
const me = (changes: object) => () => ({ ...useSession.getState().user!, ...changes });
const silent = () => () => {};

const notice: inbox.Notification = {
  id: "notice-1",
  type: "booking_confirmed",
  bookingId: null,
  title: "Booking confirmed",
  body: "Mango Grove Farm, Fri 12 Feb.",
  link: null,
  read: false,
  createdAt: "2027-01-10T18:00:00.000Z",
};
const oneNotice = reply(inbox.listNotifications, { items: [notice], nextCursor: null });

const user: accounts.User = {
  id: "new",
  name: "",
  email: "nisha@example.com",
  phone: null,
  phoneConfirmed: false,
  roles: ["guest"],
  createdAt: notice.createdAt,
};

test("a pasted code signs a newcomer in, and their token goes to secure storage", async () => {
  const replies = [
    reply(accounts.sendEmailCode),
    reply(accounts.createSession, { token: "fresh", user }),
  ];
  const { requests, services } = await renderScreen("/", { user: null, replies });
  await type("Email or mobile number", " Nisha@Example.com");
  await press("Email me a code");
  await type("6-digit code", "Your code: 123 ४५६");

  await screen.findByText("Welcome to Amrai");
  const { deviceKey } = requests.find(({ route }) => route === accounts.sendEmailCode)!.body;
  expect(deviceKey).toEqual(expect.any(String));
  expect(requests).toContainEqual(
    expect.objectContaining({
      body: { email: user.email, code: "123456", deviceKey, retryKey: expect.any(String) },
    }),
  );
  await waitFor(() => expect(services.tokenStore.write).toHaveBeenCalledWith("fresh"));
});

test("a device key that came in a link is sent marked as such", async () => {
  const replies = [reply(accounts.sendEmailCode)];
  const { requests } = await renderScreen("/sign-in?deviceKey=theirs", { user: null, replies });
  await type("Email or mobile number", "nisha@example.com");
  await press("Email me a code");

  await screen.findByLabelText("6-digit code");
  const { body } = requests.find(({ route }) => route === accounts.sendEmailCode)!;
  expect(body.deviceKey).toBe(`${accounts.linkKeyMark}theirs`);
});

test("Google's name fills in a newcomer's first profile form", async () => {
  const session = { token: "fresh", user };
  await renderScreen("/", {
    user: null,
    replies: [
      reply(accounts.createGoogleSession, { email: user.email, name: "Nisha Verma", session }),
    ],
    services: {
      GoogleButton: ({ onToken }) => <Button title="Google" onPress={() => onToken("id")} />,
    },
  });
  await press(/google/i);

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Nisha Verma");
});

test("the profile offers only what this person and this deployment have", async () => {
  const config = {
    tileUrl: "",
    tileAttribution: "",
    supportEmail: "help@example.com",
    googleClientId: null,
    phoneConfirmation: false,
  };
  await renderScreen("/profile", { replies: [reply(getConfig, config)] });
  await screen.findByText("Write to us");
  await waitFor(() => expect(queryClient.getQueryData(keyOf(getConfig))).toEqual(config));

  expect(screen.queryByText("Confirm your phone")).toBeNull();
  expect(screen.queryByText("Staff desk")).toBeNull();
});

test("a reviewer has a way to the desk, and can sign out while the server is down", async () => {
  const replies = [refusal(accounts.endSession, 503)];
  const { services } = await renderScreen("/profile", { user: { roles: ["reviewer"] }, replies });
  await screen.findByText("Staff desk");
  await press("Sign out");
  await press("Sign out anyway");

  await waitFor(() => expect(services.tokenStore.clear).toHaveBeenCalled());
});

test("a foreign number is changed for an Indian one before a code is texted", async () => {
  const replies = [
    reply(accounts.updateMe, me({ phone: "+919812345670" })),
    reply(accounts.sendPhoneCode),
  ];
  await renderScreen("/profile/phone", { user: { phone: "+971501234567" }, replies });
  await press("Add a number");
  await type("Mobile number (optional)", "98123 45670");
  await press("Save");
  await press("Text me a code");

  expect(await screen.findByText(/we texted to \+91 98123 45670/)).toBeOnTheScreen();
});

test("the inbox works with push denied, and leads to the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await renderScreen("/inbox", { replies: [oneNotice], now: "2027-01-10T20:00:00Z" });
  await press("Turn on notifications");
  await press("Open settings");

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText(/^Unread: Booking confirmed.*Yesterday$/)).toBeOnTheScreen();
});

test("the device is registered, and a tapped push is read and opened", async () => {
  const onOpen = jest.fn().mockImplementation(silent);
  const push = { register: async () => "push-token", onOpen, onReceive: silent };
  const on = { push: true, email: true };
  const replies = [
    oneNotice,
    reply(accounts.registerDevice),
    reply(inbox.markRead),
    reply(inbox.getNotificationSettings, { bookings: on, reminders: on, hosting: on }),
  ];
  const { requests } = await renderScreen("/inbox", { replies, services: { push } });
  await screen.findByText(notice.title);
  await act(async () =>
    onOpen.mock.lastCall![0]({ notificationId: notice.id, link: "/profile/notifications" }),
  );

  await screen.findByText("Your trips");
  expect(requests).toContainEqual(expect.objectContaining({ body: { pushToken: "push-token" } }));
  expect(requests.map(({ path }) => path)).toContain("/v1/notifications/notice-1/reading");
});

test("a push that started the app opens its screen", async () => {
  const onOpen = (listener: (data: Record<string, unknown>) => void) => {
    listener({ notificationId: notice.id, link: "/profile/details" });
    return () => {};
  };
  const push = { register: async () => null, onOpen, onReceive: silent };
  await renderScreen("/inbox", { replies: [oneNotice], services: { push } });

  expect(await screen.findByLabelText("Full name")).toBeOnTheScreen();
});

test("deleting the account asks first, then signs out", async () => {
  await renderScreen("/delete-account", { replies: [reply(deleteMe)] });
  await press("Delete my account");
  await press("Yes, delete it");

  await screen.findByText("Your account is deleted");
  expect(useSession.getState().token).toBeNull();
});

test("two switches keep each other, and one that another device changed meanwhile", async () => {
  const [on, off] = [true, false].map((push) => ({ push, email: true }));
  let stored = { bookings: on, reminders: on, hosting: on };
  await renderScreen("/profile/notifications", {
    replies: [
      reply(inbox.getNotificationSettings, () => stored),
      reply(inbox.saveNotificationSettings, ({ body }) => (stored = body)),
    ],
  });
  const [trips, reminders] = await screen.findAllByText("Push");
  stored = { ...stored, hosting: off };
  await fireEventAsync.press(trips);
  await fireEventAsync.press(reminders);

  await waitFor(() => expect(stored).toEqual({ bookings: off, reminders: off, hosting: off }));
});

test("a switch whose reply is lost shows what was saved", async () => {
  const on = { push: true, email: true };
  let stored = { bookings: on, reminders: on, hosting: on };
  await renderScreen("/profile/notifications", {
    replies: [
      reply(inbox.getNotificationSettings, () => stored),
      refusal(inbox.saveNotificationSettings, 503),
    ],
  });
  const [trips] = await screen.findAllByText("Push");
  stored = { ...stored, bookings: { ...on, push: false } };
  await fireEventAsync.press(trips);

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(await screen.findByRole("switch", { checked: false })).toBeOnTheScreen();
});

test("Google shows as linked, with no error, though the reply was lost", async () => {
  const items: ways.SignInWay[] = [{ kind: "email", address: "asha@example.com" }];
  await renderScreen("/profile/sign-in", {
    replies: [
      reply(ways.listSignInWays, () => ({ items })),
      reply(getConfig, {
        tileUrl: "",
        tileAttribution: "",
        supportEmail: "",
        googleClientId: "id",
        appleSignIn: true,
        phoneConfirmation: false,
      }),
      refusal(ways.addGoogle, 503, { message: "No reply came." }),
    ],
    services: {
      GoogleButton: ({ onToken }) => <Button title="Link" onPress={() => onToken("id")} />,
      AppleButton: () => null,
    },
  });
  await screen.findByText("asha@example.com");
  items.push({ kind: "google", address: "asha@gmail.com" });
  await press(/link/i);

  await screen.findByText("asha@gmail.com");
  expect(screen.queryByText("No reply came.")).toBeNull();
});

test("a new phone keeps a name that another device changed meanwhile", async () => {
  let name = "Asha Rao";
  const replies = [accounts.getMe, accounts.updateMe].map((route) =>
    reply(route, () => me({ name })()),
  );
  const { requests } = await renderScreen("/profile/details", { replies });
  await type("Mobile number (optional)", "98123 45670");
  name = "Asha Menon";
  await press("Save");

  expect(requests.find(({ route }) => route === accounts.updateMe)!.body).toEqual({
    name,
    phone: "+919812345670",
  });
});

test("a mobile that was added, though its reply was lost, asks for no more codes", async () => {
  const items: ways.SignInWay[] = [];
  const replies = [
    reply(ways.listSignInWays, { items, nextCursor: null }),
    reply(ways.sendAddressCode),
    reply(ways.addAddress, ({ body }) => {
      items[0] = { kind: "mobile", address: body.address };
      throw new Error("No signal");
    }),
  ];
  await renderScreen("/profile/sign-in", { replies });
  await press("Add a mobile number");
  await type("Indian mobile number", "97012 34501");
  await press("Text me a code");
  await type("Code sent to +91 97012 34501", "123456");
  expect(await screen.findByText("+91 97012 34501")).toBeOnTheScreen();
  expect(screen.queryByText(/^Code sent to/)).toBeNull();
});
