import { insightDays } from "@amrai/core/advice";
import { getInsights } from "@amrai/core/contract/insights";
import type { Insights } from "@amrai/core/contract/insights";
import { t } from "@amrai/core/translate";
import { useApiQuery } from "../../../api/queries";
import { useNav } from "../../../navigation/use-nav";
import { Button } from "../../../ui/button";
import { Card } from "../../../ui/card";
import { Notice } from "../../../ui/notice";
import { QueryScreen } from "../../../ui/query-screen";
import { Screen } from "../../../ui/screen";
import { Section } from "../../../ui/section";
import { Row } from "../../../ui/stack";
import { Text } from "../../../ui/text";
import { ShareListing } from "../listing-actions";
import { adviceWords } from "./advice-words";

const title = () => t("Why am I not booked?");

export function InsightsScreen({ id }: { id: string }) {
  const query = useApiQuery(getInsights, { params: { id } });
  return (
    <QueryScreen query={query} title={title()} width="narrow">
      {(insights) => (
        <Screen
          title={title()}
          subtitle={insights.name || undefined}
          width="narrow"
          onRefresh={query.refetch}
          footer={insights.onSale && <ShareListing {...insights} id={id} />}
        >
          <Figures {...insights} />
          <WorthFixing {...{ id, insights }} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function Figures({ views, saves, questions, requestsMissed, bookings }: Insights) {
  const figures = [
    [t("Views|of a listing"), views],
    [t("Saves|of a listing"), saves],
    [t("Questions"), questions],
    [t("Requests missed"), requestsMissed],
    [t("Bookings"), bookings],
  ] as const;
  return (
    <Section title={t("The last {days} days", { days: insightDays })}>
      <Row wrap gap={3} align="stretch">
        {figures.map(([label, count]) => (
          <Card key={label} accessible gap={0} style={{ flexGrow: 1, flexBasis: "40%" }}>
            <Text variant="figure">{count}</Text>
            <Text variant="small" color="muted">
              {label}
            </Text>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

function WorthFixing({ id, insights }: { id: string; insights: Insights }) {
  const nav = useNav();
  const advice = insights.advice.flatMap(
    (code) => adviceWords[code]({ ...insights, id }, nav) ?? [],
  );
  return (
    <Section title={t("Most worth fixing")}>
      {advice.length === 0 && (
        <Notice
          tone="success"
          message={t("We see nothing in the way. Sharing your listing brings more guests to it.")}
        />
      )}
      {advice.map(({ heading, message, action }) => (
        <Card key={heading} gap={1}>
          <Text variant="strong">{heading}</Text>
          <Text color="muted">{message}</Text>
          {action && <Button small variant="link" {...action} />}
        </Card>
      ))}
    </Section>
  );
}
