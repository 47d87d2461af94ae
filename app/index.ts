import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { AppleButton } from "./src/adapters/apple-button";
import { crashReporter } from "./src/adapters/crash-reporter";
import { GoogleButton } from "./src/adapters/google-button";
import { MapCanvas } from "./src/adapters/map-canvas";
import { paymentSheet } from "./src/adapters/payment-sheet";
import { photoPicker } from "./src/adapters/photo-picker";
import { push } from "./src/adapters/push";
import { tokenStore } from "./src/adapters/token-store";
import { updater } from "./src/adapters/updater";
import { App } from "./src/shell/app";

const services = {
  tokenStore,
  paymentSheet,
  GoogleButton,
  AppleButton,
  push,
  photoPicker,
  MapCanvas,
  crashReporter,
  updater,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
