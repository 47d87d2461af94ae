import { useState } from "react";
import { Platform, RefreshControl } from "react-native";
import { useColors } from "./theme";

/** The spinner shows for a pull only, and not when data refreshes by itself. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const { primary } = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh || Platform.OS === "web") return undefined;

  const onRefresh = () => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl {...{ refreshing, onRefresh }} tintColor={primary} colors={[primary]} />;
}
