import { getCompany } from "@amrai/core/contract/agreements";
import type { Booking } from "@amrai/core/contract/bookings";
import { problemRoutes } from "@amrai/core/contract/problems";
import type { Party } from "@amrai/core/lifecycle";
import type { ProblemTopic } from "@amrai/core/problems";
import { t } from "@amrai/core/translate";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Phone from "lucide-react-native/icons/phone";
import { useApiQuery } from "../../api/queries";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { ListRow } from "../../ui/list-row";
import { openOutside } from "../../ui/share";
import { Stack } from "../../ui/stack";
import { space } from "../../ui/theme";
import { ProblemCard } from "./problem-card";

interface HelpProps {
  booking: Pick<Booking, "id" | "status" | "checkIn">;
  reader: Party;
}

const useProblems = (id: string, reader: Party) =>
  useApiQuery(problemRoutes[reader].list, { params: { id } }, { keepOffline: true }).data?.items ??
  [];

/** The reader's own problem that is still open. The other side's comes with no thread. */
export const useOpenProblem = (id: string, reader: Party) =>
  useProblems(id, reader).find(({ threadId, closedAt }) => threadId && !closedAt);

/** Opens the form, or the thread of the reader's own problem if one is still open. */
export function useReportProblem(id: string, reader: Party) {
  const nav = useNav();
  const threadId = useOpenProblem(id, reader)?.threadId;
  return (topic?: ProblemTopic) =>
    threadId
      ? nav.go("Thread", { id: threadId })
      : nav.go(reader === "guest" ? "TripProblem" : "BookingProblem", { id, topic });
}

/** Saved, since it is needed most where there is no data signal. */
export function useSupportPhone() {
  const support = useApiQuery(getCompany, {}, { keepOffline: true }).data?.support;
  const number = support?.mobile ?? support?.landline;
  return number
    ? { number, call: () => openOutside(`tel:${number.replace(/[^+\d]/g, "")}`) }
    : undefined;
}

/** For the top of a booking's page: its problems and, while the stay is under way, the ways to get help. */
export function HelpAtTop(props: HelpProps) {
  const nav = useNav();
  return (
    <>
      {useProblems(props.booking.id, props.reader).map(({ threadId, ...problem }) => (
        <ProblemCard key={problem.id} problem={{ ...problem, threadId }}>
          {threadId !== null && (
            <Button
              small
              variant="soft"
              label={t("Messages with Amrai")}
              onPress={() => nav.go("Thread", { id: threadId })}
            />
          )}
        </ProblemCard>
      ))}
      {useIsUnderWay(props) && (
        <Card gap={0} style={{ paddingVertical: space(1) }}>
          <HelpRows {...props} />
        </Card>
      )}
    </>
  );
}

/** The ways to get help, at the times when they are not at the top. */
export function HelpAtFoot(props: HelpProps) {
  if (useIsUnderWay(props)) return null;
  return (
    <Stack>
      <HelpRows {...props} />
    </Stack>
  );
}

function useIsUnderWay({ booking }: HelpProps) {
  return booking.checkIn <= useToday() && booking.status === "confirmed";
}

function HelpRows({ booking, reader }: HelpProps) {
  const report = useReportProblem(booking.id, reader);
  const phone = useSupportPhone();
  return (
    <>
      <ListRow icon={LifeBuoy} title={t("Report a problem")} onPress={report} />

      {phone && (
        <ListRow
          icon={Phone}
          title={t("Call Amrai")}
          subtitle={phone.number}
          onPress={phone.call}
        />
      )}
    </>
  );
}
