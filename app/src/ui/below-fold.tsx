import { useDeferredValue } from "react";
import type { ReactNode } from "react";

/** What starts out of view is drawn after the rest has been painted, in steps that a tap can cut. */
export const BelowFold = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
