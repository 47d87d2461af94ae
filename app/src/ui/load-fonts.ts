import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_500Medium } from "@expo-google-fonts/poppins/500Medium";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { loadAsync } from "expo-font";

export const loadFonts = (): Promise<void> =>
  loadAsync({ Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold });
