import { lazy } from "../../../ui/lazy.web";

export const UpiCode = lazy(async () => (await import("./upi-qr")).UpiQr);
