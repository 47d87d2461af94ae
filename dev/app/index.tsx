import { App } from "@amrai/app/src/shell/app";
import { crashReporter } from "@amrai/app/src/adapters/crash-reporter";
import { MapCanvas } from "@amrai/app/src/adapters/map-canvas";
import { photoPicker } from "@amrai/app/src/adapters/photo-picker";
import { tokenStore } from "@amrai/app/src/adapters/token-store";
import { updater } from "@amrai/app/src/adapters/updater";
import type { DeviceServices } from "@amrai/app/src/device/services";
import { registerRootComponent } from "expo";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { StandInPaymentSheet, paymentSheet } from "./stand-in-payment-sheet";
import { StandInAppleButton, StandInGoogleButton } from "./stand-in-sign-in-buttons";

const services: DeviceServices = {
  tokenStore,
  photoPicker,
  MapCanvas,
  crashReporter,
  updater,
  paymentSheet,
  GoogleButton: StandInGoogleButton,
  AppleButton: StandInAppleButton,
  // Pushes to this address show in the dev console.
  push: {
    register: () => Promise.resolve(`ExponentPushToken[stand-in-${deviceId}]`),
    onOpen: () => () => undefined,
    onReceive: () => () => undefined,
  },
};

const deviceId = Math.random().toString(36).slice(2);

registerRootComponent(() => (
  <SafeAreaProvider>
    <App services={services} />
    <StandInPaymentSheet />
  </SafeAreaProvider>
));
