import { FlashList } from "@shopify/flash-list";
import { use, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, View, useWindowDimensions } from "react-native";
import { Button } from "./button";
import { ColumnWidth } from "./column";
import { usePullToRefresh } from "./pull-to-refresh";
import { QueryView } from "./query-view";
import type { Loadable } from "./query-view";
import { CardSkeleton, RowsSkeleton } from "./skeleton";
import { Row, Stack } from "./stack";
import { gutter, space, useColors, widths } from "./theme";

interface Paged {
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
  isFetchingNextPage?: boolean;
}

interface QueryListProps<T> {
  query: Loadable<{ items: readonly T[] }> & Paged;
  empty: ReactNode;
  /** Scrolls away with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  /** Makes a grid, with as many columns of at least this width as fit. */
  columnWidth?: number;
  gap?: number;
  /** By default an item's `id`, or its place in the list. */
  keyOf?: (item: T, index: number) => string;
  /** Rows are recycled, so a row keeps no state of its own. */
  children: (item: T, index: number) => ReactElement;
}

/** An endless list with all its states. It fills a `Screen` that has `scroll={false}`. */
export function QueryList<T extends object>(props: QueryListProps<T>) {
  const { query, header, footer, columnWidth, gap = 3, keyOf = idOf, children } = props;
  const { columns, margin, onLayout } = useGrid(columnWidth);
  const cell = { paddingHorizontal: gutter / 2, paddingBottom: space(gap) };
  const skeleton = props.skeleton ?? (columnWidth ? <Cards columns={columns} /> : <RowsSkeleton />);
  const loadMore = () => {
    if (query.hasNextPage) void query.fetchNextPage?.({ cancelRefetch: !query.isFetchingNextPage });
  };
  return (
    <Stack flex onLayout={onLayout}>
      <FlashList
        key={columns}
        tabIndex={0}
        data={query.data?.items}
        numColumns={columns}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <View style={cell}>{children(item, index)}</View>}
        ListHeaderComponent={header ? <View style={cell}>{header}</View> : null}
        ListEmptyComponent={
          <View style={cell}>
            <QueryView {...{ query, skeleton }}>{() => props.empty}</QueryView>
          </View>
        }
        ListFooterComponent={
          <Stack gap={3} style={[cell, { paddingBottom: space(6) }]}>
            {query.hasNextPage && <More failed={query.isFetchNextPageError} onRetry={loadMore} />}
            {footer}
          </Stack>
        }
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(query.refetch)}
        contentContainerStyle={{ paddingTop: space(2), paddingHorizontal: margin }}
      />
    </Stack>
  );
}

function useGrid(columnWidth = Infinity) {
  const [available, setAvailable] = useState(useWindowDimensions().width);
  const used = Math.min(available, widths[use(ColumnWidth)] ?? available) - gutter;
  return {
    columns: Math.max(1, Math.floor(used / (columnWidth + gutter))),
    margin: (available - used) / 2,
    onLayout: ({ nativeEvent }: { nativeEvent: { layout: { width: number } } }) => {
      // A covered screen measures nothing on the web, and must keep its place.
      if (nativeEvent.layout.width > 0) setAvailable(nativeEvent.layout.width);
    },
  };
}

function More({ failed, onRetry }: { failed?: boolean; onRetry: () => void }) {
  const colors = useColors();
  if (failed) return <Button small variant="secondary" label="Load more" onPress={onRetry} />;
  return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
}

function Cards({ columns }: { columns: number }) {
  const row = (
    <Row gap={5}>
      {Array.from({ length: columns }, (_, index) => (
        <Stack key={index} flex>
          <CardSkeleton />
        </Stack>
      ))}
    </Row>
  );
  return (
    <Stack gap={7}>
      {row}
      {row}
    </Stack>
  );
}

function idOf(item: object, index: number) {
  return "id" in item && typeof item.id === "string" ? item.id : String(index);
}
