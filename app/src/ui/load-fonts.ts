import { loadAsync } from "expo-font";
import { fontFiles } from "./font-files";

export const loadFonts = (): Promise<void> => loadAsync(fontFiles);
