import { acceptInvitation, getInvitation } from "@amrai/core/contract/teams";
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

const frame = { title: "Invitation", width: "narrow" } as const;

export function InvitationScreen({ token }: { token: string }) {
  const nav = useNav();
  const isSignedIn = useIsSignedIn();
  const params = { token };
  const query = useApiQuery(getInvitation, { params });
  const accept = useApiMutation(acceptInvitation, {
    onSuccess({ role, propertyName }) {
      toast.success(`You have joined the team of ${propertyName}`);
      nav.go(role === "caretaker" ? "Gate" : "Dashboard");
    },
  });
  if (query.error?.status === 404 && !accept.isSuccess) return <Ended />;

  const footer = isSignedIn ? (
    <Button
      label="Join the team"
      busy={accept.isPending}
      onPress={() => accept.mutate({ params, body: {} })}
    />
  ) : (
    <Button label="Sign in to join" onPress={() => nav.go("SignIn")} />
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
              {`${ownerName} owns ${propertyName}, and will see your name and the number or email that you sign in with.`}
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
    label: "Open my work",
    onPress: () => nav.go(role === "caretaker" ? "Gate" : "Dashboard"),
  };
  return (
    <Screen {...frame}>
      <EmptyState
        drawing="door"
        title="This link has been used, or has ended"
        message="If you joined with it, you don't need it again. If not, ask the owner for a new one."
        action={user ? toWork : { label: "Sign in", onPress: () => nav.go("SignIn") }}
      />
    </Screen>
  );
}
