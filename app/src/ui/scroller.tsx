import { useCallback, useMemo, useRef, useState } from "react";
import type { RefObject } from "react";
import { ScrollView } from "react-native";
import type { ScrollViewProps, View } from "react-native";
import { ScrollerContext } from "./scroller-context";
import type { Measurable } from "./scroller-context";
import { space } from "./theme";

/** Enough for a field's label above it, and for its error beneath. */
const margin = { above: space(9), below: space(12) };

type ScrollerProps = Omit<ScrollViewProps, "onLayout" | "onScroll" | "onContentSizeChange">;

/**
 * A `ScrollView` that can bring a field into view. A phone does not do that by itself: `focus()`
 * does nothing on a `View`, and the keyboard may cover all of a tall text box but its first line.
 */
export function Scroller({ children, ...props }: ScrollerProps) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: Infinity });
  const followed = useRef<Measurable>(undefined);
  const [room, setRoom] = useState(Infinity);

  const reveal = useCallback((view: Measurable | undefined) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_left, top, _width, height) => {
      const showsItsTop = Math.min(shown.current.top, top - margin.above);
      const showsItsEnd = top + height + margin.below - shown.current.height;
      const y = Math.max(0, showsItsTop, showsItsEnd);
      if (y !== shown.current.top) scrollView.current?.scrollTo({ y });
    });
  }, []);

  const follow = useCallback(
    (view: Measurable) => {
      followed.current = view;
      reveal(view);
      return () => {
        if (followed.current === view) followed.current = undefined;
      };
    },
    [reveal],
  );
  const scrolling = useMemo(() => ({ reveal, follow, room }), [reveal, follow, room]);

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      innerViewRef={content as RefObject<View>}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent: { layout } }) => {
        shown.current.height = layout.height;
        setRoom(layout.height - margin.above - margin.below);
        reveal(followed.current);
      }}
      onContentSizeChange={() => reveal(followed.current)}
    >
      <ScrollerContext value={scrolling}>{children}</ScrollerContext>
    </ScrollView>
  );
}
