import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Pager } from "../../shared/photos/pager";

export interface PhotoStripProps {
  pages: number[];
  current: number;
  photoOn: (page: number) => ReactNode;
  /** Also called with the current page, at the first sign that it may be turned. */
  onTurn: (page: number) => void;
  onPress: () => void;
}

export function PhotoStrip({ pages, current, photoOn, onTurn, onPress }: PhotoStripProps) {
  return (
    <Pager photos={pages.map((page) => ({ id: String(page) }))} index={current} onTurn={onTurn}>
      {(_, page) => (
        // iOS won't scroll a view while one around it, such as the card, holds the touch.
        <Pressable accessible={false} focusable={false} onPress={onPress}>
          {photoOn(page)}
        </Pressable>
      )}
    </Pager>
  );
}
