import { Map as MapLibre } from "@maplibre/maplibre-react-native";
import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import * as Apple from "expo-apple-authentication";
import { File, Paths } from "expo-file-system";
import * as Notifications from "expo-notifications";
import * as Updates from "expo-updates";
import { Linking, Platform } from "react-native";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { request } from "react-native-permissions";
import RazorpayCheckout from "react-native-razorpay";
import { answerWith } from "../../test/stand-in-api";
import { appVersion } from "../api/app-version";
import { queryClient } from "../api/query-client";
import { signIn } from "../api/session";
import { AppleButton } from "./apple-button";
import { crashReporter } from "./crash-reporter";
import { GoogleButton } from "./google-button";
import { MapCanvas } from "./map-canvas";
import { paymentSheet } from "./payment-sheet";
import { photoPicker } from "./photo-picker";
import { push } from "./push";
import { updater } from "./updater";

const mockImage = {
  width: 6000,
  height: 8000,
  saveAsync: async ({ format }: any) => ({ uri: `file:///cache/converted.${format}` }),
  release() {},
};
const mockContext: any = {
  resize: jest.fn(() => mockContext),
  renderAsync: async () => mockImage,
  release() {},
};

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: () => mockContext },
}));
jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock("react-native-permissions", () => require("react-native-permissions/mock"));
const mockFitBounds = jest.fn();
jest.mock("@maplibre/maplibre-react-native", () => ({
  Map: jest.fn(({ children }) => children),
  Camera: ({ ref }: any) => void (ref.current = { fitBounds: mockFitBounds }),
  Marker: "Marker",
}));
jest.mock("expo-updates", () => ({
  checkForUpdateAsync: jest.fn(),
  fetchUpdateAsync: jest.fn(),
  reloadAsync: jest.fn(),
}));
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));
jest.mock("react-native-razorpay", () => ({ open: jest.fn() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getExpoPushTokenAsync: async () => ({ data: "ExponentPushToken[abc]" }),
}));
jest.mock("@react-native-google-signin/google-signin", () => {
  const { Button } = require("react-native");
  const GoogleSigninButton = ({ onPress }: any) => <Button title="Google" onPress={onPress} />;
  return {
    GoogleSigninButton: Object.assign(GoogleSigninButton, { Size: {} }),
    GoogleSignin: {
      configure: jest.fn(),
      hasPlayServices: jest.fn(),
      signOut: jest.fn(),
      signIn: async () => ({ type: "success", data: { idToken: "id-token" } }),
    },
  };
});

describe("the photo picker", () => {
  function copyOf(name: string, content = name) {
    const copy = new File(Paths.cache, `rn_image_picker_lib_temp_${name}`);
    copy.create({ overwrite: true });
    copy.write(content);
    return copy;
  }

  test("turns a HEIC photo into a smaller JPEG, though it is labelled as one", async () => {
    const assets = [{ uri: "file:///tmp/a", fileName: "IMG_1.HEIC", type: "image/jpg" }];
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

    expect(await photoPicker.pick("library", 5)).toEqual({
      status: "picked",
      files: [{ uri: "file:///cache/converted.jpeg", name: "IMG_1.jpg", type: "image/jpeg" }],
      unreadable: 0,
    });
    expect(mockContext.resize).toHaveBeenCalledWith({ width: 1920 });
  });

  test("leaves out only the photo that it can't read, counts its progress, and leaves no copies", async () => {
    const copies: File[] = [];
    jest.mocked(launchImageLibrary).mockImplementation(async () => {
      copies.push(copyOf("bad"), copyOf("good"));
      return { assets: copies.map(({ uri }, index) => ({ uri, fileName: `IMG_${index}.jpg` })) };
    });
    jest.spyOn(mockContext, "renderAsync").mockRejectedValueOnce(new Error("Not an image"));

    const onProgress = jest.fn();
    expect(await photoPicker.pick("library", 5, onProgress)).toMatchObject({
      files: [{ name: "IMG_1.jpg" }],
      unreadable: 1,
    });
    expect(onProgress.mock.calls).toEqual([
      [0, 2],
      [1, 2],
    ]);
    expect(copies.filter(({ exists }) => exists)).toEqual([]);
  });

  test("on Android keeps the photos before a file that is no image, and no ID from an earlier pick", async () => {
    const copies = [copyOf("id", "an ID that was left behind")];
    jest.mocked(launchImageLibrary).mockImplementation(async () => {
      copies.push(
        copyOf("1", "pool"),
        copyOf("2", "pool"),
        copyOf("3", "garden"),
        copyOf("4", "garden"),
      );
      return { errorCode: "others" };
    });

    const pick = await photoPicker.pick("library", 5);
    if (Platform.OS === "ios") return expect(pick).toEqual({ status: "unavailable" });
    expect(pick).toMatchObject({ status: "picked", files: [{}, {}], isCutShort: true });
    expect(copies.filter(({ exists }) => exists)).toEqual([]);
  });

  test("hands over photos past the limit, so that the screen can say what was left out", async () => {
    const assets = ["pool.jpg", "lawn.jpg"].map((fileName) => ({ uri: "file:///tmp/a", fileName }));
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
    expect(await photoPicker.pick("library", 1)).toMatchObject({
      files: [{ name: "pool.jpg" }, { name: "lawn.jpg" }],
    });
  });

  test("reports a refused camera", async () => {
    jest.mocked(request).mockResolvedValue("blocked");
    jest
      .mocked(launchCamera)
      .mockResolvedValue(Platform.OS === "ios" ? { didCancel: true } : { errorCode: "permission" });
    expect(await photoPicker.pick("camera", 1)).toEqual({ status: "denied" });
  });

  test("reports a camera that the phone lacks or restricts", async () => {
    jest.mocked(request).mockResolvedValue("unavailable");
    jest
      .mocked(launchCamera)
      .mockResolvedValue(
        Platform.OS === "ios" ? { didCancel: true } : { errorCode: "camera_unavailable" },
      );
    expect(await photoPicker.pick("camera", 1)).toEqual({ status: "unavailable" });
  });
});

describe("the payment sheet", () => {
  const order = {
    keyId: "rzp_test_1",
    orderId: "order_1",
    amount: 3_465_000,
    description: "Mango Grove",
    timeoutSeconds: 840.6,
    payer: { name: "Asha", email: "asha@example.com", phone: "+919876543210" },
  };

  test("opens the order for the time left, and hands back the proof", async () => {
    jest.mocked(RazorpayCheckout.open).mockResolvedValue({
      razorpay_order_id: "order_1",
      razorpay_payment_id: "pay_1",
      razorpay_signature: "abc",
    });
    expect(await paymentSheet.open(order)).toEqual({
      status: "paid",
      paymentId: "pay_1",
      signature: "abc",
    });
    expect(RazorpayCheckout.open).toHaveBeenCalledWith(
      expect.objectContaining({ order_id: "order_1", amount: 3_465_000, timeout: 840 }),
    );
  });

  test("closes, and does not throw, when Razorpay rejects", async () => {
    jest.mocked(RazorpayCheckout.open).mockRejectedValue({ code: 2, description: "" });
    expect(await paymentSheet.open(order)).toEqual({ status: "closed" });
  });
});

test("push prompts only when told to, and gives no token without permission", async () => {
  expect(await push!.register({ ask: false })).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(await push!.register({ ask: true })).toBe("ExponentPushToken[abc]");
});

test("Google's button hands over the ID token, and leaves no Google session behind", async () => {
  const onToken = jest.fn();
  render(
    <QueryClientProvider client={queryClient}>
      <GoogleButton clientId="web-client" onToken={onToken} onError={jest.fn()} />
    </QueryClientProvider>,
  );
  fireEvent.press(screen.getByRole("button"));

  await waitFor(() => expect(onToken).toHaveBeenCalledWith("id-token"));
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: "web-client" });
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test("Apple's button, on iOS alone, hands over the code and the name, and minds no change of heart", async () => {
  expect(AppleButton !== undefined).toBe(Platform.OS === "ios");
  if (!AppleButton) return;
  const [onCode, onError] = [jest.fn(), jest.fn()];
  render(
    <QueryClientProvider client={queryClient}>
      <AppleButton onCode={onCode} onError={onError} />
    </QueryClientProvider>,
  );
  jest
    .mocked(Apple.signInAsync)
    .mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" })
    .mockResolvedValueOnce({
      authorizationCode: "code",
      fullName: { givenName: "Asha", familyName: null },
    } as any);
  for (let taps = 0; taps < 2; taps++) {
    fireEvent(screen.root, "buttonPress");
    await act(() => jest.advanceTimersByTimeAsync(100));
  }

  expect(onCode.mock.calls).toEqual([[{ authorizationCode: "code", name: "Asha" }]]);
  expect(onError).not.toHaveBeenCalled();
});

test("the map takes a tile address that was written for Leaflet", () => {
  const tileUrl = "https://{s}.tiles.test/{z}/{x}/{y}{r}.png";
  render(<MapCanvas label="Map" tileUrl={tileUrl} attribution="Test" tileBrightness={1} />);
  expect(jest.mocked(MapLibre).mock.lastCall![0]).toHaveProperty(
    "mapStyle.sources.tiles.tiles",
    ["a", "b", "c"].map((host) => `https://${host}.tiles.test/{z}/{x}/{y}{ratio}.png`),
  );
});

test("the map gathers tags that would overlap, and a press parts them or selects each in turn", () => {
  const markers = Object.entries({ a: 78.3, b: 78.31, c: 78.31, d: 79 }).map(([id, lng]) => ({
    id,
    lat: 17.3,
    lng,
    text: id,
    label: id,
  }));
  const onPressMarker = jest.fn();
  const tiles = { label: "Map", tileUrl: "", attribution: "Test", tileBrightness: 1 };
  render(<MapCanvas {...tiles} {...{ markers, onPressMarker }} selectedId="b" />);
  function tagsAt(zoom: number) {
    const { onRegionDidChange } = jest.mocked(MapLibre).mock.lastCall![0];
    act(() => onRegionDidChange!({ nativeEvent: { zoom, bounds: [0, 0, 0, 0] } } as any));
    return screen.getAllByRole("button").map((tag) => tag.props["aria-label"]);
  }

  expect(tagsAt(8)).toEqual(["3 places, with a", "d"]);
  fireEvent.press(screen.getByText("3 places"));
  expect(mockFitBounds.mock.lastCall[0]).toEqual([78.3, 17.3, 78.31, 17.3]);

  expect(tagsAt(14)).toEqual(["a", "2 places, with b", "d"]);
  fireEvent.press(screen.getByText("2 places"));
  expect(onPressMarker.mock.calls).toEqual([["c"]]);
});

test("an update comes from the store, unless there is one over the air", async () => {
  jest.mocked(Updates.checkForUpdateAsync).mockResolvedValue({ isAvailable: false } as any);
  await updater.update();
  const store = Platform.OS === "ios" ? "apps.apple.com" : "play.google.com";
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(store));
  expect(Updates.reloadAsync).not.toHaveBeenCalled();

  jest.mocked(Updates.checkForUpdateAsync).mockResolvedValue({ isAvailable: true } as any);
  await updater.update();
  expect(Updates.reloadAsync).toHaveBeenCalled();
});

test("a crash is reported once, and without the session's token", async () => {
  const requests = answerWith([]);
  signIn({ token: "secret", user: { id: "asha" } as any });
  const crash = { type: "TypeError", frames: ["main.jsbundle:1:52"] };
  await crashReporter.report(crash);
  await crashReporter.report(crash);
  expect(requests.map(({ headers, body }) => [headers, body])).toEqual([
    [{ "content-type": "application/json" }, { ...crash, platform: Platform.OS, appVersion }],
  ]);
});

test("a crash with no signal is reported later, once", async () => {
  const crash = { type: "RangeError", frames: [] };
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  await crashReporter.report(crash);
  await crashReporter.sendKept();

  const requests = answerWith([]);
  await crashReporter.sendKept();
  await crashReporter.sendKept();
  expect(requests).toMatchObject([{ body: crash }]);
});
