import { getMe } from "@amrai/core/contract/accounts";
import * as ways from "@amrai/core/contract/sign-in-ways";
import type { SignInWay, WayKind } from "@amrai/core/contract/sign-in-ways";
import { orElse } from "@amrai/core/or-else";
import { formatPhone } from "@amrai/core/phone";
import { t, translated } from "@amrai/core/translate";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import Plus from "lucide-react-native/icons/plus";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";
import { useConfig } from "../../api/config";
import { useApiMutation, useApiQuery } from "../../api/queries";
import { useUser } from "../../api/session";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { IconBadge } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { RowsSkeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { ProviderButtons } from "../sign-in/provider-buttons";

const kinds = translated(() =>
  orElse(
    { name: t("Another account"), icon: KeyRound, question: t("Stop signing in this way?") },
    {
      email: { name: t("Email"), icon: Mail, question: t("Remove your email?") },
      mobile: {
        name: t("Mobile"),
        icon: Smartphone,
        question: t("Stop signing in with this number?"),
      },
      google: { name: t("Google"), icon: KeyRound, question: t("Stop signing in with Google?") },
      apple: { name: t("Apple"), icon: KeyRound, question: t("Stop signing in with Apple?") },
    },
  ),
);

const refreshes = [ways.listSignInWays, getMe];

export function SignInWaysScreen() {
  return (
    <Screen title={t("Ways to sign in")} width="narrow">
      <QueryView query={useApiQuery(ways.listSignInWays)} skeleton={<RowsSkeleton />}>
        {({ items }) => (
          <>
            <Stack gap={3}>
              {items.map((way, index) => (
                <WayCard
                  key={`${way.kind} ${index}`}
                  way={way}
                  isOnly={items.every(({ kind }) => kind === way.kind)}
                />
              ))}
            </Stack>
            <MoreWays lacks={(wanted) => items.every(({ kind }) => kind !== wanted)} />
            <SignOutOthers />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function WayCard({ way: { kind, address }, isOnly }: { way: SignInWay; isOnly: boolean }) {
  const nav = useNav();
  const [isAsking, setAsking] = useState(false);
  const remove = useApiMutation(ways.removeSignInWay, { refreshes });
  const needsEmail = useUser()?.roles.some((role) => role !== "guest");
  const canChange = kind === "email" || kind === "mobile";
  const canRemove = !isOnly && !(kind === "email" && needsEmail);
  const { name, icon, question } = kinds[kind];
  return (
    <Card role="group" aria-label={name} gap={1} padding={3}>
      <ListRow
        leading={<IconBadge icon={icon} />}
        title={name}
        subtitle={address ? formatPhone(address) : t("Linked")}
      />
      {(canChange || canRemove) && (
        <Row gap={2}>
          {canChange && (
            <Button
              flex
              small
              variant="soft"
              label={t("Change|an action")}
              onPress={() => nav.go("SignInAddress", { kind })}
            />
          )}
          {canRemove && (
            <Button
              flex
              small
              variant="quietDanger"
              label={t("Remove")}
              onPress={() => (kind === "email" ? nav.go("RemoveEmail") : setAsking(true))}
            />
          )}
        </Row>
      )}
      <ConfirmSheet
        danger
        open={isAsking}
        onClose={() => setAsking(false)}
        title={question}
        message={t("Your other devices that signed in this way are signed out.")}
        confirmLabel={t("Yes, remove it")}
        onConfirm={() => remove.mutateAsync({ params: { kind }, body: {} })}
      />
    </Card>
  );
}

function MoreWays({ lacks }: { lacks: (kind: WayKind) => boolean }) {
  const nav = useNav();
  const canText = useConfig().data?.phoneConfirmation;
  const google = useApiMutation(ways.addGoogle, { refreshes });
  const apple = useApiMutation(ways.addApple, { refreshes });
  const adding = (kind: "email" | "mobile", label: string) =>
    lacks(kind) && (
      <Button
        variant="secondary"
        icon={Plus}
        label={label}
        onPress={() => nav.go("SignInAddress", { kind })}
      />
    );
  return (
    <Stack gap={3}>
      {adding("email", t("Add an email"))}
      {canText && adding("mobile", t("Add a mobile number"))}
      <ProviderButtons
        // A link whose reply was lost then shows in the list, and its error must not stay.
        key={[lacks("google"), lacks("apple")].join()}
        above={
          <Text variant="small" color="muted" align="center">
            {t("Link an account, to sign in with one tap.")}
          </Text>
        }
        busyLabel={t("Linking it")}
        onGoogle={
          lacks("google") ? (idToken) => google.mutateAsync({ body: { idToken } }) : undefined
        }
        onApple={
          lacks("apple")
            ? ({ authorizationCode }) => apple.mutateAsync({ body: { authorizationCode } })
            : undefined
        }
      />
    </Stack>
  );
}

function SignOutOthers() {
  const end = useApiMutation(ways.endOtherSessions, {
    refreshes: [],
    onSuccess: () => toast.success(t("Your other devices are signed out")),
  });
  return (
    <Button
      variant="quiet"
      label={t("Sign out my other devices")}
      busy={end.isPending}
      onPress={() => end.mutate({})}
    />
  );
}
