import type { reportCrash } from "@amrai/core/contract/crashes";
import type { RequestOf } from "@amrai/core/contract/route";
import type { Paise } from "@amrai/core/money";
import { createContext, use } from "react";
import type { ComponentType } from "react";
import type { MapCanvasProps } from "./map-content";

/** What the app needs from the device and from other companies' SDKs. An entry point hands it in. */
export interface DeviceServices {
  tokenStore: TokenStore;
  paymentSheet: PaymentSheet;
  GoogleButton: ComponentType<GoogleButtonProps>;
  /** Only on iOS. */
  AppleButton?: ComponentType<AppleButtonProps>;
  /** Absent in a browser, where the inbox does the job. */
  push: Push | undefined;
  photoPicker: PhotoPicker;
  MapCanvas: ComponentType<MapCanvasProps>;
  crashReporter: CrashReporter;
  updater: Updater;
}

export interface TokenStore {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface PaymentSheet {
  /** Never rejects. A failed try leaves the sheet open for another. */
  open: (order: PaymentOrder) => Promise<PaymentResult>;
}

export interface PaymentOrder {
  keyId: string;
  orderId: string;
  amount: Paise;
  description: string;
  timeoutSeconds: number;
  payer: { name: string; email: string; phone: string };
}

/** Only the server can tell whether money moved, whichever of these comes back. */
export type PaymentResult =
  | { status: "paid"; paymentId: string; signature: string }
  | { status: "closed" };

export interface GoogleButtonProps {
  clientId: string;
  onToken: (idToken: string) => void;
  /** Not called when the person only changes their mind. */
  onError: (message: string) => void;
}

export interface AppleButtonProps extends Pick<GoogleButtonProps, "onError"> {
  onCode: (grant: AppleGrant) => void;
}

export interface AppleGrant {
  authorizationCode: string;
  /** Apple gives it only the first time, and only to the app. After that it is empty. */
  name: string;
}

export interface Push {
  /** This device's address for pushes, or null without permission. `ask` may show the prompt. */
  register: (options: { ask: boolean }) => Promise<string | null>;
  /** Reports the data of each push that is tapped, including one that started the app. */
  onOpen: (listener: (data: Record<string, unknown>) => void) => () => void;
  /** Reports a push that arrives while the app is open. */
  onReceive: (listener: () => void) => () => void;
}

export interface PhotoPicker {
  /** False in a browser, whose own file chooser offers the camera. */
  hasCamera: boolean;
  /** Some pickers let a person choose more than `limit`. `onProgress` counts the photos prepared. */
  pick: (
    source: PhotoSource,
    limit: number,
    onProgress?: (done: number, total: number) => void,
  ) => Promise<PhotoPick>;
}

export type PhotoSource = "library" | "camera";

/** A pick that `isCutShort` stopped at a file that is no photo, and nobody knows how many followed. */
export type PhotoPick =
  | { status: "picked"; files: PickedFile[]; unreadable?: number; isCutShort?: boolean }
  | { status: "cancelled" | "denied" | "unavailable" };

export interface PickedFile {
  uri: string;
  name: string;
  type: string;
  /** In bytes, where the device says. */
  size?: number;
}

export interface CrashReporter {
  /** Never rejects. */
  report: (crash: Crash) => Promise<void>;
  /** Sends the reports that were made with no signal. Never rejects. */
  sendKept: () => Promise<void>;
}

export type Crash = Pick<RequestOf<typeof reportCrash>["body"], "type" | "screen" | "frames">;

export interface Updater {
  /** Restarts as the newest version, or leads to the store where only a new install will do. */
  update: () => Promise<void>;
}

export const Device = createContext<DeviceServices | undefined>(undefined);

export function useDevice(): DeviceServices {
  const services = use(Device);
  if (!services) throw new Error("Device services are handed to <App>.");
  return services;
}
