import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "./src/app";
import { GoogleButton } from "./src/device/adapters/google-button";
import { MapCanvas } from "./src/device/adapters/map-canvas";
import { paymentSheet } from "./src/device/adapters/payment-sheet";
import { photoPicker } from "./src/device/adapters/photo-picker";
import { push } from "./src/device/adapters/push";
import { tokenStore } from "./src/device/adapters/token-store";

const services = { tokenStore, paymentSheet, GoogleButton, push, photoPicker, MapCanvas };

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
