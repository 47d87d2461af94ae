import type { Push } from "../services";

/** Expo's push service does not reach browsers. */
export const push: Push | undefined = undefined;
