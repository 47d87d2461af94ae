import type { User } from "@amrai/core/contract/accounts";
import { deleteMe } from "@amrai/core/contract/privacy";
import { t, translated } from "@amrai/core/translate";
import BookLock from "lucide-react-native/icons/book-lock";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Eraser from "lucide-react-native/icons/eraser";
import IndianRupee from "lucide-react-native/icons/indian-rupee";
import { useState } from "react";
import { api } from "../../api/client";
import { signOut, useUser } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { EmptyState } from "../../ui/empty-state";
import { IconBadge } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { useRestart } from "./use-restart";

const frame = translated(() => ({ title: t("Delete my account"), width: "narrow" }) as const);

const consequences = translated(() => [
  {
    icon: Eraser,
    title: t("Your personal details are erased"),
    subtitle: t(
      "Name, email, phone, ID, notes, wishlist, teams, shared links and the words of your reviews.",
    ),
  },
  {
    icon: CalendarX,
    title: t("Requests and listings close"),
    subtitle: t("Open requests are refunded in full, and your listings leave Amrai."),
  },
  {
    icon: IndianRupee,
    title: t("What we owe still reaches you"),
    subtitle: t("We keep your email or bank details, encrypted, only until it has."),
  },
  {
    icon: BookLock,
    title: t("Past bookings stay in our accounts"),
    subtitle: t(
      "Only tax records still name you. The law makes us keep those for about seven years.",
    ),
  },
  {
    icon: CalendarCheck,
    title: t("Confirmed stays come first"),
    subtitle: t("Finish or cancel them, as a guest or as a host, before you delete."),
  },
]);

export function DeleteAccountScreen() {
  const nav = useNav();
  const user = useUser();
  const [isDeleted, setDeleted] = useState(false);
  if (isDeleted) return <Farewell />;

  const action = user ? (
    <DeleteButton user={user} onDeleted={() => setDeleted(true)} />
  ) : (
    <Button label={t("Sign in to delete your account")} onPress={() => nav.go("SignIn")} />
  );
  return (
    <Screen {...frame} footer={action}>
      <Section
        title={t("Before you go")}
        hint={t("Deleting your Amrai account can't be undone.")}
        gap={2}
      >
        {consequences.map(({ icon, ...words }) => (
          <ListRow key={words.title} leading={<IconBadge icon={icon} tone="accent" />} {...words} />
        ))}
      </Section>
    </Screen>
  );
}

function DeleteButton({ user, onDeleted }: { user: User; onDeleted: () => void }) {
  const [isAsking, setAsking] = useState(false);
  async function deleteAccount() {
    await api(deleteMe);
    onDeleted();
    signOut();
  }
  return (
    <>
      <Button variant="danger" label={t("Delete my account")} onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t("Delete for good?")}
        message={t("The account of {name} will be erased, and signed out on every device.", {
          name: user.email ?? user.name,
        })}
        confirmLabel={t("Yes, delete it")}
        cancelLabel={t("Keep my account")}
        onConfirm={deleteAccount}
      />
    </>
  );
}

function Farewell() {
  const restart = useRestart();
  return (
    <Screen {...frame} onBack={restart} footer={<Button label={t("Done")} onPress={restart} />}>
      <EmptyState
        drawing="door"
        title={t("Your account is deleted")}
        message={t("Thank you for staying with us. You are welcome back any time.")}
      />
    </Screen>
  );
}
