import { aboutPage } from "./about";
import { contactPage } from "./contact";
import { hostTermsPage } from "./host-terms";
import { pricingPage } from "./pricing";
import { privacyPage } from "./privacy";
import { refundPolicyPage } from "./refund-policy";
import { termsPage } from "./terms";

/** The pages that anyone can read, by their addresses. */
export const publicPages = {
  "/terms": termsPage,
  "/privacy": privacyPage,
  "/host-terms": hostTermsPage,
  "/policy": refundPolicyPage,
  "/pricing": pricingPage,
  "/about": aboutPage,
  "/contact": contactPage,
};
