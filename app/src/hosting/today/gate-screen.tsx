import { getToday } from "@amrai/core/contract/diary";
import type { DiaryStay } from "@amrai/core/contract/diary";
import type { ReplyOf } from "@amrai/core/contract/route";
import { addDays, minuteMs } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { caretakerDaysAhead } from "@amrai/core/team";
import { t } from "@amrai/core/translate";
import Bell from "lucide-react-native/icons/bell";
import { useApiQuery } from "../../api/queries";
import { useToday } from "../../api/server-clock";
import { useUser } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { useUnreadCount } from "../../shared/use-unread-count";
import { IconButton } from "../../ui/button";
import { formatDay } from "../../ui/dates";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { GateCard } from "./gate-card";

/** The caretaker's Today. Farms have little signal, so the week ahead is kept on the phone. */
export function GateScreen() {
  const nav = useNav();
  const today = useToday();
  const diary = useApiQuery(
    getToday,
    { query: { ahead: true } },
    { keepOffline: true, refetchInterval: 5 * minuteMs },
  );
  const inbox = (
    <IconButton
      icon={Bell}
      label={t("Inbox")}
      badge={useUnreadCount()}
      onPress={() => nav.go("Inbox")}
    />
  );
  return (
    <Screen title={t("Today")} subtitle={formatDay(today)} actions={inbox} scroll={false}>
      <QueryList
        query={{ ...diary, data: diary.data && { items: rowsOf(diary.data, today) } }}
        keyOf={({ stay }) => stay.id}
        gap={5}
        empty={<Nobody />}
      >
        {({ stay, heading }) => (
          <Stack gap={2}>
            {heading !== undefined && (
              <Text variant="title" aria-level={2}>
                {heading}
              </Text>
            )}
            <GateCard key={stay.id} stay={stay} today={today} />
          </Stack>
        )}
      </QueryList>
    </Screen>
  );
}

function Nobody() {
  const nav = useNav();
  const { teamRoles = [], roles = [] } = useUser() ?? {};
  if (teamRoles.length === 0 && !roles.includes("owner")) {
    return (
      <EmptyState
        drawing="door"
        title={t("You are in no team now")}
        message={t("To see who is coming, ask the owner for a new invitation.")}
        action={{ label: t("Explore farmhouses"), onPress: () => nav.go("Explore") }}
      />
    );
  }
  return (
    <EmptyState
      drawing="door"
      title={t("Nobody is coming in the next {days} days", { days: caretakerDaysAhead })}
      message={t("We will tell you when that changes.")}
    />
  );
}

/** Grouped by the real day and not by the reply's, since a saved reply may be days old. */
function rowsOf(diary: ReplyOf<typeof getToday>, today: IsoDate) {
  const { departures, staying, arrivals, coming = [] } = diary;
  // A day out both arrives and leaves.
  const byId = new Map(
    [...departures, ...staying, ...arrivals, ...coming].map((stay) => [stay.id, stay]),
  );
  const stays = [...byId.values()]
    .filter(({ checkOut }) => checkOut >= today)
    .sort((one, other) => one.startsAt.localeCompare(other.startsAt));
  const headings = stays.map((stay) => headingOf(stay, today));
  return stays.map((stay, index) => ({
    stay,
    heading: headings[index] === headings[index - 1] ? undefined : headings[index],
  }));
}

function headingOf({ checkIn }: DiaryStay, today: IsoDate) {
  if (checkIn < today) return t("Staying now");
  if (checkIn === today) return t("Arriving today");
  return checkIn === addDays(today, 1) ? t("Tomorrow") : formatDay(checkIn);
}
