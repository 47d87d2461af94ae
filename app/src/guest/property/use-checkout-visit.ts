import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import type { StayParams } from "../../navigation/params";
import { useNav } from "../../navigation/use-nav";

let atCheckout: StayParams | undefined;

/**
 * Opens checkout, and takes over whatever was changed there when the guest comes back. Checkout
 * can't change this page's params itself, since a browser's Back restores the ones that it left.
 */
export function useCheckoutVisit(): (params: StayParams) => void {
  const nav = useNav();
  const navigation = useNavigation();
  return (params) => {
    atCheckout = params;
    const stopWaiting = navigation.addListener("focus", () => {
      stopWaiting();
      if (atCheckout?.id === params.id) nav.setParams(atCheckout);
    });
    nav.go("Checkout", params);
  };
}

export function useChoiceKeptForBack(params: StayParams): void {
  useEffect(() => {
    atCheckout = params;
  }, [params]);
}
