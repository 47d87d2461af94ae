import type { Property } from "@amrai/core/contract/property-page";
import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { useNav } from "../../navigation/use-nav";
import { EmptyState } from "../../ui/empty-state";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import type { widths } from "../../ui/theme";
import { useProperty } from "./queries";

interface WithPropertyProps {
  id: string;
  title: string;
  width?: keyof typeof widths;
  children: (property: Property) => ReactNode;
}

/** Loads a screen's farmhouse. Links outlive listings, so a missing one leads on to others. */
export function WithProperty({ id, title, width, children }: WithPropertyProps) {
  const nav = useNav();
  const query = useProperty(id);
  if (query.error?.status !== 404) return <QueryScreen {...{ title, width, query, children }} />;
  return (
    <Screen {...{ title, width }}>
      <EmptyState
        drawing="farmhouse"
        title={t("This place isn't taking bookings")}
        message={t(
          "It isn't listed right now. Any booking that you already have there still stands.",
        )}
        action={{ label: t("Explore farmhouses"), onPress: () => nav.go("Explore") }}
      />
    </Screen>
  );
}
