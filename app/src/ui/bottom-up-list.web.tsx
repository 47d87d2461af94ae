import { Fragment, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import type { BottomUpListProps } from "./bottom-up-list";

/**
 * An inverted FlatList would put the rows backwards for the keyboard, a screen reader and copying.
 * A reversed column keeps them in order, and the browser holds it at its foot, where the offset is 0.
 */
export function BottomUpList<T>(props: BottomUpListProps<T>) {
  const list = useRef<ScrollView>(null);
  useEffect(() => list.current?.scrollTo({ y: 0 }), [props.returnKey]);
  const rows = props.data.map((item, index) => (
    <Fragment key={props.keyOf(item)}>{props.children(item, index)}</Fragment>
  ));
  return (
    <ScrollView
      ref={list}
      role="log"
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        if (contentSize.height + contentOffset.y < 2 * layoutMeasurement.height) props.onNearTop();
      }}
      style={{ flexDirection: "column-reverse", outlineOffset: -2 }}
    >
      <View style={notAnAnchor}>{props.top}</View>
      {rows.reverse()}
    </ScrollView>
  );
}

/** Otherwise the browser would keep the top in view as rows load beneath it, and lose the reader's place. */
const notAnAnchor: object = { overflowAnchor: "none" };
