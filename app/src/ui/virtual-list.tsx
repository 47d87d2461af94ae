import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";

export interface VirtualListProps<T> extends Pick<
  ScrollViewProps,
  "refreshControl" | "contentContainerStyle" | "keyboardShouldPersistTaps"
> {
  data: readonly T[];
  keyExtractor: (item: T, index: number) => string;
  renderItem: (row: { item: T; index: number }) => ReactElement;
  ListHeaderComponent: ReactElement | null;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
  onEndReached: () => void;
  onEndReachedThreshold: number;
}

export function VirtualList<T>(props: VirtualListProps<T>) {
  // A new first row should come into view, not be added above it.
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
