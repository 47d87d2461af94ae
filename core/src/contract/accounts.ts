import { email, id, instant, line, oneTimeCode } from "../fields";
import { languages } from "../language";
import { indianMobile, mobile } from "../phone";
import { boolean, list, mayBeBlank, nullable, object, oneOf, optional, string } from "../schema";
import type { Infer } from "../schema";
import { invitedRoles } from "../team";
import { route } from "./route";

const role = oneOf(["guest", "owner", "reviewer"]);
export type Role = Infer<typeof role>;

const user = object({
  id,
  /** Empty until the first profile form is saved. */
  name: string(),
  /** Null for someone who signs in only by other ways. */
  email: nullable(string()),
  phone: nullable(string()),
  phoneConfirmed: boolean,
  roles: list(role),
  /** What they are in other people's teams. */
  teamRoles: optional(list(oneOf(invitedRoles))),
  /** What we write to them in. Null until they have said, and that is English. */
  language: optional(nullable(oneOf(languages))),
  createdAt: instant,
});
export type User = Infer<typeof user>;

const session = object({ token: string(), user });
export type Session = Infer<typeof session>;

export const codeMinutes = 10;
export const codeEntry = object({ code: oneTimeCode });

/** A random secret that the device makes once and keeps. It tells the device from others on its network. */
const deviceKey = optional(line(16, 100));

/** Goes before a device key that came in a link. Anyone can send a link, so it is never remembered. */
// Not translated: only the server reads it.
export const linkKeyMark = "link:";

/** A random secret that is made for one sign-in and never stored. With it, a lost reply can be asked for again. */
const retryKey = optional(line(16, 100));

export const sendEmailCode = route({
  method: "POST",
  path: "/v1/auth/email-codes",
  summary: "Email a sign-in code",
  access: "anyone",
  body: object({ email, deviceKey }),
});

export const createSession = route({
  method: "POST",
  path: "/v1/auth/sessions",
  summary: "Sign in with an emailed code",
  access: "anyone",
  body: object({ email, code: oneTimeCode, deviceKey, retryKey }),
  reply: session,
});

export const sendMobileCode = route({
  method: "POST",
  path: "/v1/auth/mobile-codes",
  summary: "Text a sign-in code to an Indian mobile",
  access: "anyone",
  body: object({ mobile: indianMobile, deviceKey }),
});

/** Answers 409 `number_in_doubt`: the name on the number's account, or that it is someone else's. */
const holder = object({ name: optional(line(1, 80)), isNew: optional(boolean) });
export type Holder = Infer<typeof holder>;

export const createMobileSession = route({
  method: "POST",
  path: "/v1/auth/mobile-sessions",
  summary: "Sign in with a texted code. Staff can't. 409 asks for `holder` after 90 quiet days",
  access: "anyone",
  body: object({
    mobile: indianMobile,
    code: oneTimeCode,
    deviceKey,
    retryKey,
    holder: optional(holder),
  }),
  reply: session,
});

export const createAppleSession = route({
  method: "POST",
  path: "/v1/auth/apple-sessions",
  summary: "Sign in with Apple",
  access: "anyone",
  body: object({ authorizationCode: string(), deviceKey }),
  reply: object({
    session: nullable(session),
    /** In its place, where the Apple account's email has an account here: a code was sent to it. */
    link: nullable(object({ email: string(), ticket: string() })),
  }),
});

export const linkAppleSession = route({
  method: "POST",
  path: "/v1/auth/apple-links",
  summary: "Finish signing in with Apple, with the ticket and our emailed code",
  access: "anyone",
  body: object({ ticket: string(4096), code: oneTimeCode, deviceKey, retryKey }),
  reply: session,
});

export const createGoogleSession = route({
  method: "POST",
  path: "/v1/auth/google-sessions",
  summary:
    "Sign in with Google. Where Google doesn't run the mailbox, repeat with our emailed code",
  access: "anyone",
  body: object({ idToken: string(4096), code: optional(oneTimeCode), deviceKey }),
  reply: object({
    email: string(),
    /** As Google has it, to fill in the first profile form. */
    name: nullable(string()),
    /** Null while the code that was just sent to `email` is needed. */
    session: nullable(session),
  }),
});

export const endSession = route({
  method: "DELETE",
  path: "/v1/auth/sessions/current",
  summary: "Sign this device out",
  access: "account",
});

export const getMe = route({
  method: "GET",
  path: "/v1/me",
  summary: "Read your profile",
  access: "account",
  reply: user,
});

export const updateMe = route({
  method: "PATCH",
  path: "/v1/me",
  summary: "Change your name or phone. An empty or null phone removes it",
  access: "account",
  body: object({ name: line(1, 80), phone: mayBeBlank(optional(nullable(mobile))) }),
  reply: user,
});

export const saveLanguage = route({
  method: "PUT",
  path: "/v1/me/language",
  summary: "Choose the language of your pushes, emails and texts, and of the app on each device",
  access: "account",
  body: object({ language: oneOf(languages) }),
  reply: user,
});

export const registerDevice = route({
  method: "PUT",
  path: "/v1/me/device",
  summary: "Send pushes to this device until it signs out",
  access: "account",
  body: object({ pushToken: string(200) }),
});

export const sendFreshCode = route({
  method: "POST",
  path: "/v1/me/email-codes",
  summary: "Email the code that a change of bank details needs",
  access: "account",
});

export const sendPhoneCode = route({
  method: "POST",
  path: "/v1/me/phone-codes",
  summary: "Text a code to the Indian mobile on your profile",
  access: "account",
});

export const confirmPhone = route({
  method: "POST",
  path: "/v1/me/phone-confirmation",
  summary: "Confirm your phone with the texted code",
  access: "account",
  body: codeEntry,
  reply: user,
});
