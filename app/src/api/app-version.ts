import { create } from "zustand";
import version from "../../version.json";

/** The patches of one release share their native code, and the shape of the replies that they save. */
export const appRelease = version.release;

export const appVersion = `${version.release}.${version.patch}`;

/** True once the server has refused this version of the app. */
export const useIsOutdated = create(() => false);
