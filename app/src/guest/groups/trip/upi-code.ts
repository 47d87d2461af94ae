export { UpiQr as UpiCode } from "./upi-qr";
