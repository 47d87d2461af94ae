import { countSlotMatches } from "@amrai/core/contract/search";
import { t } from "@amrai/core/translate";
import Sun from "lucide-react-native/icons/sun";
import { useApiQuery } from "../../api/queries";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { asDayOut } from "./kind-switch";
import type { SearchProps } from "./search-in-link";

/** Nearly every place can sleep a party smaller than this, so the server isn't asked about one. */
const largeParty = 10;

/** Tells a large party about the places that can't sleep it, but would hold it for a slot. */
export function SlotMatches({ search, onChange }: SearchProps) {
  const party = (search.guests ?? 0) + (search.visitors ?? 0);
  const isWorthAsking = search.kind !== "day" && party >= largeParty;
  const { data } = useApiQuery(countSlotMatches, isWorthAsking ? { query: search } : null);
  if (!data?.count) return null;
  const sizes = { count: data.count, party };
  const message = data.hasMore
    ? t("Over {count} places can't sleep {party}, but have room for a day or an evening.", sizes)
    : t(
        "{count, plural, one {# place can't sleep {party}, but has} other {# places can't sleep {party}, but have}} room for a day or an evening.",
        sizes,
      );
  return (
    <Notice icon={Sun} message={message}>
      <Button
        small
        variant="link"
        label={t("See days and evenings")}
        onPress={() => onChange(asDayOut(search))}
      />
    </Notice>
  );
}
