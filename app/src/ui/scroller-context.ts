import { createContext } from "react";
import type { View } from "react-native";

export type Measurable = Pick<View, "measureLayout">;

interface Scrolling {
  /** Scrolls just far enough to show this view, with its label and its error. */
  reveal: (view: Measurable) => void;
  /** Keeps this view revealed as the keyboard rises and the view grows, until the answer is called. */
  follow: (view: Measurable) => () => void;
  /** The height of the tallest view that can be revealed whole. */
  room: number;
}

/** The nearest `Scroller`. A browser has none, since it scrolls to whatever takes the focus. */
export const ScrollerContext = createContext<Scrolling | undefined>(undefined);
