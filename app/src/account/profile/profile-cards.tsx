import type { User } from "@amrai/core/contract/accounts";
import { dateInIndia } from "@amrai/core/dates";
import { formatPhone } from "@amrai/core/phone";
import { t, translated } from "@amrai/core/translate";
import { formatMonth } from "@amrai/core/wording";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import { useSession } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { Avatar } from "../../ui/avatar";
import { Card } from "../../ui/card";
import { Drawing } from "../../ui/drawings/drawing";
import { Pill } from "../../ui/pill";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

export function IdentityCard({ user }: { user: User }) {
  const joined = formatMonth(dateInIndia(new Date(user.createdAt)));
  return (
    <Card gap={3} padding={5}>
      <Row gap={4}>
        <Avatar name={user.name} size={56} />
        <Text flex variant="heading">
          {user.name}
        </Text>
      </Row>
      <Stack>
        {user.email !== null && (
          <Text variant="small" color="muted">
            {user.email}
          </Text>
        )}
        {user.phone !== null && (
          <Text variant="small" color="muted">
            {formatPhone(user.phone)}
          </Text>
        )}
      </Stack>
      <Row wrap gap={2}>
        <Pill label={t("Joined {month}", { month: joined })} />
        {user.phoneConfirmed && (
          <Pill tone="success" icon={BadgeCheck} label={t("Phone confirmed")} />
        )}
      </Row>
    </Card>
  );
}

/** The way between the guest's tabs and a host's or a caretaker's. */
export function ModeCard({ user }: { user: User }) {
  const nav = useNav();
  const isHosting = useSession(({ mode }) => mode !== "guest");
  const offered = isHosting ? [offers.travel] : offersOfWork(user);
  return offered.map(({ title, message, drawing, to }) => (
    <Card key={to} tone="success" onPress={() => nav.go(to)}>
      <Row gap={4}>
        <Stack flex gap={0.5} padding={1}>
          <Text variant="strong" color="primary">
            {title}
          </Text>
          <Text variant="small">{message}</Text>
        </Stack>
        <Drawing name={drawing} width={104} />
      </Row>
    </Card>
  ));
}

function offersOfWork({ roles, teamRoles = [] }: User) {
  const notOwning = teamRoles.includes("co_host") ? offers.coHost : offers.startHosting;
  const toHosting = roles.includes("owner") ? offers.host : notOwning;
  return teamRoles.includes("caretaker") ? [offers.takeCare, toHosting] : [toHosting];
}

const hosting = translated(() => ({
  title: t("Switch to hosting"),
  drawing: "farmhouse",
  to: "Dashboard",
}));

const offers = translated(() => ({
  startHosting: {
    ...hosting,
    message: t("Own a farmhouse? List it for free, and earn from its empty nights."),
  },
  host: { ...hosting, message: t("Your requests, calendar and earnings.") },
  coHost: { ...hosting, message: t("Requests, bookings and the calendar.") },
  takeCare: {
    title: t("Switch to caretaking"),
    message: t("See who is coming, and what to prepare."),
    drawing: "farmhouse",
    to: "Gate",
  },
  travel: {
    title: t("Switch to travelling"),
    message: t("Find a farmhouse for a break of your own."),
    drawing: "trips",
    to: "Explore",
  },
}));
