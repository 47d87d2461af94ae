import { email, oneTimeCode } from "../fields";
import { indianMobile } from "../phone";
import { adjusted, boolean, list, nullable, object, oneOf, optional, string } from "../schema";
import type { Infer } from "../schema";
import { t } from "../translate";
import { route } from "./route";

const kind = oneOf(["email", "mobile", "google", "apple"]);
export type WayKind = Infer<typeof kind>;

const way = object({
  kind,
  /** The email or the number. Null for a Google account that was linked before we kept its email. */
  address: nullable(string()),
});
export type SignInWay = Infer<typeof way>;

const ways = object({ items: list(way) });

/** An email or an Indian mobile number, each in its one stored form. */
export const address = adjusted(string(254), (text, joi) =>
  text.custom((typed: string, helpers) => {
    const read = [email, indianMobile].map((field) => field.build(joi).validate(typed));
    const message = t("Enter an email address or an Indian mobile number.");
    return (
      (read.find(({ error }) => !error)?.value as unknown) ?? helpers.message({ custom: message })
    );
  }),
);

export const kindOf = (stored: string) => (stored.includes("@") ? "email" : "mobile");

/** Sent to the account's present email. Replacing or removing that email needs it. */
const emailCode = optional(oneTimeCode);

export const listSignInWays = route({
  method: "GET",
  path: "/v1/me/sign-in-ways",
  summary: "Your ways to sign in",
  access: "account",
  reply: ways,
});

export const sendAddressCode = route({
  method: "POST",
  path: "/v1/me/address-codes",
  summary: "Send a code to an email or mobile that you want to add, or to your present email",
  access: "account",
  body: object({ address }),
});

export const addAddress = route({
  method: "PUT",
  path: "/v1/me/sign-in-ways/address",
  summary: "Sign in with this email or mobile from now on, in place of any other of its kind",
  access: "account",
  body: object({ address, code: oneTimeCode, emailCode }),
  reply: ways,
});

export const addGoogle = route({
  method: "PUT",
  path: "/v1/me/sign-in-ways/google",
  summary: "Link a Google account",
  access: "account",
  body: object({ idToken: string(4096) }),
  reply: ways,
});

export const addApple = route({
  method: "PUT",
  path: "/v1/me/sign-in-ways/apple",
  summary: "Link an Apple account",
  access: "account",
  body: object({ authorizationCode: string() }),
  reply: ways,
});

export const receiveAppleEvent = route({
  method: "POST",
  path: "/v1/auth/apple-events",
  summary: "Apple's signed word that someone has unlinked Amrai, or deleted their Apple account",
  access: "anyone",
  body: object({ payload: string(4096) }),
  reply: object({ received: boolean }),
});

export const removeSignInWay = route({
  method: "POST",
  path: "/v1/me/sign-in-ways/:kind/removal",
  summary: "Remove a way to sign in, and sign out the other devices that used it. Never the last",
  access: "account",
  params: object({ kind }),
  body: object({ emailCode }),
  reply: ways,
});

export const endOtherSessions = route({
  method: "DELETE",
  path: "/v1/me/other-sessions",
  summary: "Sign out every device but this one",
  access: "account",
});
