import { acceptInvitation, getInvitation } from "@amrai/core/contract/teams";
import { t, translated } from "@amrai/core/translate";
import { useApiMutation, useApiQuery } from "../../api/queries";
import { useIsSignedIn, useUser } from "../../api/session";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { roleWords } from "./roles";

const frame = translated(() => ({ title: t("Invitation"), width: "narrow" }) as const);

export function InvitationScreen({ token }: { token: string }) {
  const nav = useNav();
  const isSignedIn = useIsSignedIn();
  const params = { token };
  const query = useApiQuery(getInvitation, { params });
  const accept = useApiMutation(acceptInvitation, {
    onSuccess({ role, propertyName }) {
      toast.success(t("You have joined the team of {place}", { place: propertyName }));
      nav.go(role === "caretaker" ? "Gate" : "Dashboard");
    },
  });
  if (query.error?.status === 404 && !accept.isSuccess) return <Ended />;

  const footer = isSignedIn ? (
    <Button
      label={t("Join the team")}
      busy={accept.isPending}
      onPress={() => accept.mutate({ params, body: {} })}
    />
  ) : (
    <Button label={t("Sign in to join")} onPress={() => nav.go("SignIn")} />
  );
  return (
    <QueryScreen query={query} {...frame}>
      {({ role, propertyName, ownerName }) => (
        <Screen {...frame} subtitle={propertyName} footer={footer}>
          <EmptyState
            drawing="farmhouse"
            title={roleWords[role].invitation}
            message={roleWords[role].forInvitee}
          >
            <Text variant="small" color="muted" align="center">
              {t(
                "{name} owns {place}, and will see your name and the number or email that you sign in with.",
                { name: ownerName, place: propertyName },
              )}
            </Text>
          </EmptyState>
        </Screen>
      )}
    </QueryScreen>
  );
}

/** People open the same WhatsApp message again to get back in, so a member is shown the way. */
function Ended() {
  const nav = useNav();
  const user = useUser();
  const [role] = user?.teamRoles ?? [];
  const toWork = role && {
    label: t("Open my work"),
    onPress: () => nav.go(role === "caretaker" ? "Gate" : "Dashboard"),
  };
  return (
    <Screen {...frame}>
      <EmptyState
        drawing="door"
        title={t("This link has been used, or has ended")}
        message={t(
          "If you joined with it, you don't need it again. If not, ask the owner for a new one.",
        )}
        action={user ? toWork : { label: t("Sign in"), onPress: () => nav.go("SignIn") }}
      />
    </Screen>
  );
}
