import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useNav } from "../../navigation/use-nav";
import { useIsWide } from "../../ui/theme";

/** A case opens beside its list, or on a phone as a screen over it, so that Back leads to the list. */
export function useCases() {
  const nav = useNav();
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const isWide = useIsWide();
  return {
    open: (id: string) => {
      if (isWide) nav.setParams({ open: id });
      else navigation.dispatch(StackActions.push(name, { ...params, open: id }));
    },
    close: () => {
      const isOverList = navigation.getState()?.routes.at(-2)?.name === name;
      if (isOverList && navigation.isFocused()) nav.back();
      else nav.setParams({ open: undefined });
    },
  };
}
