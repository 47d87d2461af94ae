import { createContext, use } from "react";

export const Shown = createContext(true);

/** False while another screen or tab covers this one. */
export const useIsShown = (): boolean => use(Shown);
