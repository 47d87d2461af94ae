import { CommonActions, StackActions, useNavigation, useRoute } from "@react-navigation/native";
import type { NavigationState } from "@react-navigation/native";
import type { ScreenParams } from "../../navigation/params";
import { useNav } from "../../navigation/use-nav";
import { useIsWide } from "../../ui/theme";

export type DeskParams = ScreenParams["StaffDesk"];

/** `open` is a booking, or in the queue whatever awaits review. */
export type OpenCase = Pick<DeskParams, "open" | "listing">;

type Route = NavigationState["routes"][number];

const noCase: OpenCase = { open: undefined, listing: undefined };

/** A case opens beside its list, or on a phone as a screen over it. Back leads to the list in both. */
export function useCases() {
  const nav = useNav();
  const navigation = useNavigation();
  const { key, name, params = {} } = useRoute();
  const isWide = useIsWide();
  const isOverList = () => navigation.getState()?.routes.at(-2)?.name === name;

  // Back can close a case only if opening it added a screen to the stack, but a new screen on top
  // would lose the list's scroll position. So this screen stays on top, and a copy goes beneath it.
  const restack = (changes: DeskParams, beneath: (routes: Route[]) => Route[]) =>
    navigation.dispatch((state: NavigationState) => {
      const top = { key, name, params: { ...params, ...noCase, ...changes } };
      const routes = [...beneath(state.routes.slice(0, -1)), top];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });

  /** Closes any case, and turns to another list if one is named. */
  function showList(list: Pick<DeskParams, "part" | "tab"> = {}) {
    if (isOverList() && navigation.isFocused()) restack(list, (routes) => routes.slice(0, -1));
    else nav.setParams({ ...noCase, ...list });
  }

  return {
    showList,
    open(chosen: OpenCase) {
      if (!isWide)
        navigation.dispatch(StackActions.push(name, { ...params, ...noCase, ...chosen }));
      else if (isOverList()) nav.setParams({ ...noCase, ...chosen });
      else
        restack(chosen, (routes) => [
          ...routes,
          { key: `${key}-list`, name, params: { ...params, ...noCase } },
        ]);
    },
    close: () => (!isWide && isOverList() && navigation.isFocused() ? nav.back() : showList()),
  };
}
