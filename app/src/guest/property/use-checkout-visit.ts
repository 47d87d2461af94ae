import { useEffect, useRef } from "react";
import { useIsShown } from "../../api/shown";
import type { StayParams } from "../../navigation/params";
import { useNav } from "../../navigation/use-nav";

let atCheckout: StayParams | undefined;

/**
 * Opens checkout, and takes over whatever was changed there when the guest comes back. Checkout
 * can't change this page's params itself, since a browser's Back restores the ones that it left.
 */
export function useCheckoutVisit(): (params: StayParams) => void {
  const nav = useNav();
  const isShown = useIsShown();
  const leftWith = useRef<StayParams>(undefined);
  useEffect(() => {
    if (!isShown) return;
    if (atCheckout && atCheckout.id === leftWith.current?.id) nav.setParams(atCheckout);
    leftWith.current = undefined;
  }, [isShown, nav]);

  return (params) => {
    atCheckout = leftWith.current = params;
    nav.go("Checkout", params);
  };
}

export function useChoiceKeptForBack(params: StayParams): void {
  useEffect(() => {
    atCheckout = params;
  }, [params]);
}
