import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Has Android's Back and the iOS swipe take a step back inside a screen, in place of leaving it. */
export function useBack(stepBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  useAndroidBack(stepBack, () => navigation.isFocused());
  usePreventRemove(Platform.OS === "ios" && stepBack !== undefined, ({ data: { action } }) => {
    // The swipe arrives as a pop. The app's own ways out of a screen are other actions, and go on.
    if (action.type === "POP") stepBack?.();
    else navigation.dispatch(action);
  });
}

/** Of all that are on show, the one that began last gets the press. */
export function useAndroidBack(onBack: (() => void) | undefined, isOnShow = () => true): void {
  const isListening = Platform.OS === "android" && onBack !== undefined;
  const press = useEffectEvent(() => {
    if (!isOnShow()) return false;
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isListening) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => press());
    return () => listener.remove();
  }, [isListening]);
}
