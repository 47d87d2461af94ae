import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_500Medium } from "@expo-google-fonts/poppins/500Medium";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { FontDisplay, loadAsync } from "expo-font";
import { Platform } from "react-native";

/** A phone waits for its bundled fonts. A browser swaps them in when they arrive. */
export async function loadFonts(): Promise<void> {
  const display = FontDisplay.SWAP;
  const loading = loadAsync({
    Poppins_400Regular: { uri: Poppins_400Regular, display },
    Poppins_500Medium: { uri: Poppins_500Medium, display },
    Poppins_600SemiBold: { uri: Poppins_600SemiBold, display },
  }).catch(console.warn);
  if (Platform.OS !== "web") await loading;
}
