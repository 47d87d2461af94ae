import { CommonActions, useNavigation } from "@react-navigation/native";

/** Starts afresh on Explore, so that no open screen or search is left for the next person. */
export function useRestart() {
  const navigation = useNavigation();
  return () => navigation.dispatch(CommonActions.reset({ routes: [{ name: "guest" }] }));
}
