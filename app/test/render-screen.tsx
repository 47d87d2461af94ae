import { getMe } from "@amrai/core/contract/accounts";
import type { User } from "@amrai/core/contract/accounts";
import { getConfig } from "@amrai/core/contract/config";
import { getUnread } from "@amrai/core/contract/notifications";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderAsync } from "@testing-library/react-native";
import { Linking, View } from "react-native";
import { queryClient } from "../src/api/query-client";
import { useSession } from "../src/api/session";
import { App } from "../src/shell/app";
import type { DeviceServices } from "../src/device/services";
import { forgetDrafts, writeDraft } from "../src/ui/forms/drafts";
import { answerWith, reply } from "./stand-in-api";
import type { Reply } from "./stand-in-api";

interface Options {
  replies?: Reply[];
  /** Null opens the app with nobody signed in. */
  user?: Partial<User> | null;
  services?: Partial<DeviceServices>;
  /** The server's time. */
  now?: string;
}

let accounts = 0;

/** Opens the whole app at an address, as a link would on a phone. */
export async function renderScreen(path: string, options: Options = {}) {
  const user =
    options.user === null ? null : { ...asha, id: `user-${++accounts}`, ...options.user };
  const requests = answerWith(
    [
      ...(options.replies ?? []),
      reply(getMe, () => useSession.getState().user!),
      reply(getUnread, { count: 0, newestId: null }),
      reply(getConfig, config),
    ],
    options.now,
  );
  return { requests, ...(await openApp(path, { user, token: user && "token" }, options)) };
}

/** The same against whatever `fetch` reaches. */
export async function openApp(
  path: string,
  session: { user: User | null; token: string | null },
  options: Pick<Options, "services"> = {},
) {
  await AsyncStorage.clear();
  forgetDrafts();
  writeDraft("friend", undefined);
  useSession.setState({ ...session, mode: "guest" });
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`amrai:/${path}`);

  const services = { ...standInServices(), ...options.services };
  await renderAsync(<App services={services} />);
  return { services };
}

// Left in place, the timers that tidy the cache would keep the test run from ending.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity, retry: false },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});
beforeEach(() => queryClient.clear());

const asha: Omit<User, "id"> = {
  name: "Asha Rao",
  email: "asha@example.com",
  phone: "+919876543210",
  phoneConfirmed: false,
  roles: ["guest"],
  createdAt: "2027-01-01T00:00:00.000Z",
};

const config = {
  tileUrl: "https://tiles.test/{z}/{x}/{y}.png",
  tileAttribution: "Test map",
  supportEmail: "help@example.com",
  googleClientId: "google-client",
  phoneConfirmation: true,
};

const standInServices = (): DeviceServices => ({
  tokenStore: { read: async () => null, write: jest.fn(), clear: jest.fn() },
  paymentSheet: { open: jest.fn(async () => ({ status: "closed" as const })) },
  photoPicker: { hasCamera: true, pick: jest.fn(async () => ({ status: "cancelled" as const })) },
  push: { register: async () => null, onOpen: () => () => {}, onReceive: () => () => {} },
  GoogleButton: () => null,
  crashReporter: { report: jest.fn(async () => {}), sendKept: jest.fn(async () => {}) },
  updater: { update: jest.fn(async () => {}) },
  MapCanvas: ({ label }) => <View aria-label={label} />,
});
