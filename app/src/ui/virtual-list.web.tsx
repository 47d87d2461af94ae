import { FlatList } from "react-native";
import type { VirtualListProps } from "./virtual-list";

/**
 * FlatList is already in the page's script, and keeps its rows in reading order for the keyboard,
 * which a recycling list does not. Small batches keep each frame short.
 */
export function VirtualList<T>(props: VirtualListProps<T>) {
  return (
    <FlatList
      {...props}
      // Without this, each batch draws every earlier row again.
      {...{ strictMode: true }}
      tabIndex={0}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      style={{ outlineOffset: -2 }}
      contentContainerStyle={[props.contentContainerStyle, { flexGrow: 1 }]}
    />
  );
}
