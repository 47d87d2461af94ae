import type { User } from "@amrai/core/contract/accounts";
import { downloadMyData } from "@amrai/core/contract/privacy";
import { currentLanguage, languageNames } from "@amrai/core/language";
import { t } from "@amrai/core/translate";
import Bell from "lucide-react-native/icons/bell";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Download from "lucide-react-native/icons/download";
import Headset from "lucide-react-native/icons/headset";
import KeyRound from "lucide-react-native/icons/key-round";
import Languages from "lucide-react-native/icons/languages";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Phone from "lucide-react-native/icons/phone";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserRound from "lucide-react-native/icons/user-round";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactNode } from "react";
import { useConfig } from "../../api/config";
import { useDownload } from "../../api/download";
import { useNav } from "../../navigation/use-nav";
import { PageLinks } from "../../shared/agreements/agreement-line";
import { LanguagePicker } from "../../shared/language-picker";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";

export function StaffMenu() {
  const nav = useNav();
  return (
    <Menu title={t("Staff")}>
      <ListRow
        icon={ClipboardCheck}
        title={t("Review queue")}
        subtitle={t("Owners and listings waiting to be verified")}
        onPress={() => nav.go("ReviewQueue")}
      />
      <ListRow
        icon={Headset}
        title={t("Staff desk")}
        subtitle={t("Bookings, refunds, payouts and reports")}
        onPress={() => nav.go("StaffDesk")}
      />
    </Menu>
  );
}

export function AccountMenu({ user }: { user: User }) {
  const nav = useNav();
  const canConfirmPhone = useConfig().data?.phoneConfirmation && !user.phoneConfirmed;
  return (
    <Menu title={t("Account")}>
      <ListRow icon={UserRound} title={t("Name and phone")} onPress={() => nav.go("EditProfile")} />
      {canConfirmPhone && (
        <ListRow
          icon={Smartphone}
          title={t("Confirm your phone")}
          onPress={() => nav.go("ConfirmPhone")}
        />
      )}
      <ListRow icon={KeyRound} title={t("Ways to sign in")} onPress={() => nav.go("SignInWays")} />
      {Boolean(user.teamRoles?.length) && (
        <ListRow icon={UsersRound} title={t("Your teams")} onPress={() => nav.go("MyTeams")} />
      )}
      <ListRow
        icon={Bell}
        title={t("Notification settings")}
        onPress={() => nav.go("NotificationSettings")}
      />
      <LanguageRow />
    </Menu>
  );
}

export function LanguageRow() {
  const name = languageNames[currentLanguage()];
  return (
    <LanguagePicker>
      {(open) => <ListRow icon={Languages} title={t("Language")} subtitle={name} onPress={open} />}
    </LanguagePicker>
  );
}

export function HelpMenu() {
  const nav = useNav();
  return (
    <Menu title={t("Help")}>
      <ListRow
        icon={ScrollText}
        title={t("Cancellation and refund policy")}
        onPress={() => nav.go("Policy")}
      />
      <ListRow icon={LifeBuoy} title={t("Write to us")} onPress={() => nav.go("Complaint")} />
      <ListRow icon={Phone} title={t("Contact and complaints")} onPress={() => nav.go("Contact")} />
    </Menu>
  );
}

export function AboutLinks() {
  const pages = [
    { name: t("About us"), path: "/about" },
    { name: t("Pricing and fees"), path: "/pricing" },
    { name: t("Terms of use"), path: "/terms" },
    { name: t("Host terms"), path: "/host-terms" },
    { name: t("Privacy policy"), path: "/privacy" },
  ];
  return <PageLinks centred pages={pages} />;
}

export function DataMenu() {
  const nav = useNav();
  const { download, isPending } = useDownload(downloadMyData);
  return (
    <Menu title={t("Your data")}>
      <ListRow
        icon={Download}
        title={t("Download my data")}
        subtitle={isPending ? t("Gathering it…") : t("Everything that we hold about you")}
        disabled={isPending}
        aria-busy={isPending}
        onPress={() => download({ fileName: "amrai-data.json" })}
      />
      <ListRow
        icon={UserRoundX}
        color="danger"
        title={t("Delete my account")}
        onPress={() => nav.go("DeleteAccount")}
      />
    </Menu>
  );
}

function Menu({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title} gap={1}>
      <Divided>{children}</Divided>
    </Section>
  );
}
