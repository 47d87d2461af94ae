import type { PickedFile } from "./services";

// A browser holds a picked photo in memory, so it can keep none and leaves none behind.
export const keepFile = (file: PickedFile): PickedFile => file;
export const findKeptFile = (): undefined => undefined;
export const discardFile = (): void => undefined;
export const discardKeptFiles = (): void => undefined;
export const discardLeftoverFiles = (): void => undefined;
