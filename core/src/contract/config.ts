import { boolean, nullable, object, optional, string } from "../schema";
import { route } from "./route";

export const getConfig = route({
  method: "GET",
  path: "/v1/config",
  summary: "What this deployment offers the app",
  access: "anyone",
  reply: object({
    tileUrl: string(),
    tileAttribution: string(),
    /** Where there is a CDN, what to put before a photo's path in place of the API's address. */
    photoCdnUrl: optional(string()),
    supportEmail: string(),
    /** Null where Google sign-in is not set up. */
    googleClientId: nullable(string()),
    appleSignIn: optional(boolean),
    /** Texts are set up: for confirming a phone, for signing in and for notices. */
    phoneConfirmation: boolean,
    /** An app that names an older version in `x-app-version` is refused with 426. */
    minAppVersion: string(),
  }),
});
