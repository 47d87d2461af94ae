import { versionPattern } from "../app-version";
import { adjusted, list, object, oneOf, optional, string } from "../schema";
import { route } from "./route";

export const mostFrames = 30;

/** No field takes free text, so that nothing about a person can reach the log through one. */
const shapedAs = (pattern: RegExp) => adjusted(string(120), (text) => text.pattern(pattern));

export const reportCrash = route({
  method: "POST",
  path: "/v1/crashes",
  summary: "Tell the operator that the app ran into a fault",
  access: "anyone",
  body: object({
    platform: oneOf(["android", "ios", "web"]),
    appVersion: shapedAs(versionPattern),
    /** Such as `TypeError`. */
    type: shapedAs(/^\w+$/),
    /** The screen's name, and never its address, which can hold a secret. */
    screen: optional(shapedAs(/^\w+$/)),
    /** Each is `file:line:column`, innermost first. */
    frames: list(shapedAs(/^[\w.-]+:\d+:\d+$/), { max: mostFrames }),
  }),
});
