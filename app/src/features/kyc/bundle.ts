// These screens load together. Loaded apart, the code that they share would move to the first page.
export { ChangeBankScreen } from "./change-bank-screen";
export { KycScreen, ResubmitKycScreen } from "./kyc-screen";
