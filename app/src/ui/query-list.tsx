import { t } from "@amrai/core/translate";
import { use, useMemo, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, View, useWindowDimensions } from "react-native";
import type { LayoutChangeEvent } from "react-native";
import { Button } from "./button";
import { ColumnWidth } from "./column";
import { usePullToRefresh } from "./pull-to-refresh";
import { QueryView } from "./query-view";
import type { Loadable } from "./query-view";
import { CardSkeleton, RowsSkeleton } from "./skeleton";
import { Row, Stack } from "./stack";
import { gutter, space, useColors, widths } from "./theme";
import { VirtualList } from "./virtual-list";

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
  /** A phone recycles rows, so a row keeps no state of its own. */
  children: (item: T, index: number) => ReactElement;
}

/** An endless list with all its states. It fills a `Screen` that has `scroll={false}`. */
export function QueryList<T extends object>(props: QueryListProps<T>) {
  const { query, header, footer, columnWidth, gap = 3, keyOf = idOf, children } = props;
  const { columns, margin, onLayout } = useGrid(columnWidth);
  const items = query.data?.items;
  const rows = useMemo(() => inRows(items ?? [], columns), [items, columns]);
  const cell = { paddingHorizontal: gutter / 2, paddingBottom: space(gap) };
  const skeleton = props.skeleton ?? (columnWidth ? <Cards columns={columns} /> : <RowsSkeleton />);
  const loadMore = () => {
    if (query.hasNextPage) void query.fetchNextPage?.({ cancelRefetch: !query.isFetchingNextPage });
  };
  return (
    <Stack flex onLayout={onLayout}>
      <VirtualList
        key={columns}
        data={rows}
        keyExtractor={([first], row) => keyOf(first, row * columns)}
        renderItem={({ item: row, index }) => (
          <Row align="stretch">
            {row.map((item, column) => (
              <View key={column} style={[cell, { width: `${100 / columns}%` }]}>
                {children(item, index * columns + column)}
              </View>
            ))}
          </Row>
        )}
        ListHeaderComponent={header ? <View style={cell}>{header}</View> : null}
        ListEmptyComponent={
          <View style={[cell, { flexGrow: 1 }]}>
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
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setAvailable(nativeEvent.layout.width),
  };
}

function More({ failed, onRetry }: { failed?: boolean; onRetry: () => void }) {
  const colors = useColors();
  if (failed) return <Button small variant="secondary" label={t("Load more")} onPress={onRetry} />;
  return <ActivityIndicator aria-label={t("Loading more")} color={colors.primary} />;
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

function inRows<T>(items: readonly T[], columns: number) {
  return Array.from(
    { length: Math.ceil(items.length / columns) },
    (_, row) => items.slice(row * columns, (row + 1) * columns) as [T, ...T[]],
  );
}

function idOf(item: object, index: number) {
  return "id" in item && typeof item.id === "string" ? item.id : String(index);
}
