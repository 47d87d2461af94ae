import { getToday } from "@amrai/core/contract/diary";
import type { DiaryStay } from "@amrai/core/contract/diary";
import type { ReplyOf } from "@amrai/core/contract/route";
import { addDays } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { t, translated } from "@amrai/core/translate";
import { useApiQuery } from "../../api/queries";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { choicesOf } from "../../ui/choice";
import { formatDay } from "../../ui/dates";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Segments } from "../../ui/segments";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { AddBookingButton } from "../calendar/add-booking-button";
import { StayCard } from "./stay-card";
import type { Group } from "./stay-card";

const days = translated(() => ({ today: t("Today"), tomorrow: t("Tomorrow") }));

const headings: Record<Group, string> = translated(() => ({
  arrivals: t("Arriving"),
  departures: t("Leaving"),
  balances: t("Balances due"),
  staying: t("Staying on"),
}));

export function TodayScreen(params: { day?: string }) {
  const nav = useNav();
  const day = params.day === "tomorrow" ? "tomorrow" : "today";
  const date = addDays(useToday(), day === "today" ? 0 : 1);
  const diary = useApiQuery(getToday, { query: { date } });
  const empty = (
    <EmptyState
      drawing="door"
      title={t("A quiet day")}
      message={`${day === "today" ? t("Nobody arrives or leaves today.") : t("Nobody arrives or leaves tomorrow.")} ${t("Took a booking by phone? Add it, and its nights close here too.")}`}
      action={{ label: t("Add a booking"), onPress: () => nav.go("NewOwnBooking") }}
    />
  );
  return (
    <Screen
      title={days[day]}
      subtitle={formatDay(date)}
      scroll={false}
      actions={<AddBookingButton />}
      top={
        <Segments
          label={t("Day")}
          options={choicesOf(days)}
          value={day}
          onChange={(chosen) => nav.setParams({ day: chosen })}
        />
      }
    >
      <QueryList
        query={{ ...diary, data: diary.data && { items: rowsOf(diary.data) } }}
        keyOf={({ group, stay }) => `${group} ${stay.id}`}
        empty={empty}
      >
        {({ figure, ...row }, index) =>
          figure === undefined ? (
            <StayCard {...row} />
          ) : (
            <Stack style={index > 0 && { paddingTop: space(3) }}>
              <Section
                title={headings[row.group]}
                action={
                  <Text variant="strong" color="muted">
                    {figure}
                  </Text>
                }
              >
                <StayCard {...row} />
              </Section>
            </Stack>
          )
        }
      </QueryList>
    </Screen>
  );
}

/** The first row of each group draws the group's heading, with its count or total as `figure`. */
function rowsOf(
  diary: ReplyOf<typeof getToday>,
): { group: Group; stay: DiaryStay; figure?: string }[] {
  return choicesOf(headings).flatMap(({ value: group }) => {
    const figure =
      group === "balances" ? formatRupees(diary.balanceTotal) : String(diary[group].length);
    return diary[group].map((stay, index) => ({ group, stay, ...(index === 0 && { figure }) }));
  });
}
