import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

// React notes a stack for every element that it makes, and jest's default is a hundred frames.
Error.stackTraceLimit = 8;

// This is time on the tests' own clock, so a slow machine needs no more of it.
configure({ asyncUtilTimeout: 10_000 });

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

// No test's app reaches for a real server's live connection.
globalThis.WebSocket = class {
  close() {}
} as never;

// A list draws only the rows that fit, and nothing has a size without a device.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

// Toasts animate on the device's own thread.
jest.mock("../src/ui/toaster", () => {
  const { Text } = require("react-native");
  const { useToast } = require("../src/device/toast");
  return { Toaster: () => <Text>{useToast().latest?.text}</Text> };
});
