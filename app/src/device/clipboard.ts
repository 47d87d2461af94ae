import { setStringAsync } from "expo-clipboard";

export const writeClipboard = (text: string): Promise<unknown> => setStringAsync(text);
