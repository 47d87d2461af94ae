import { useEffect, useRef } from "react";
import type { ReactElement } from "react";
import { FlatList } from "react-native";

export interface BottomUpListProps<T> {
  /** Newest first. */
  data: readonly T[];
  keyOf: (item: T) => string;
  /** Sits above the oldest row. */
  top: ReactElement;
  onNearTop: () => void;
  /** The list returns to its newest row whenever this changes. */
  returnKey: unknown;
  children: (item: T, index: number) => ReactElement;
}

/** A list that starts at its foot and grows upwards, as a conversation does. */
export function BottomUpList<T>(props: BottomUpListProps<T>) {
  const list = useRef<FlatList<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [props.returnKey]);
  return (
    <FlatList
      inverted
      ref={list}
      data={props.data}
      keyExtractor={props.keyOf}
      renderItem={({ item, index }) => props.children(item, index)}
      ListFooterComponent={props.top}
      onEndReached={props.onNearTop}
      keyboardShouldPersistTaps="handled"
      // A new row comes into view only for someone who is not reading further up.
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
    />
  );
}
