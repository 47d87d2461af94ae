import { getToday } from "@amrai/core/contract/diary";
import { t } from "@amrai/core/translate";
import { useApiQuery } from "../../api/queries";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Section } from "../../ui/section";
import { StayCard } from "../today/stay-card";

const mostShown = 3;

export function ArrivingToday() {
  const nav = useNav();
  const arrivals = useApiQuery(getToday, { query: { date: useToday() } }).data?.arrivals ?? [];
  if (arrivals.length === 0) return null;
  const seeAll = arrivals.length > mostShown && (
    <Button
      variant="link"
      label={t("See all {count}", { count: arrivals.length })}
      onPress={() => nav.go("Today")}
    />
  );
  return (
    <Section title={t("Arriving today")} action={seeAll} gap={2}>
      {arrivals.slice(0, mostShown).map((stay) => (
        <StayCard key={stay.id} group="arrivals" stay={stay} />
      ))}
    </Section>
  );
}
