import type { User } from "@amrai/core/contract/accounts";
import { downloadMyData } from "@amrai/core/contract/privacy";
import Bell from "lucide-react-native/icons/bell";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import Headset from "lucide-react-native/icons/headset";
import House from "lucide-react-native/icons/house";
import IndianRupee from "lucide-react-native/icons/indian-rupee";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Lock from "lucide-react-native/icons/lock";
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
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";

export function StaffMenu() {
  const nav = useNav();
  return (
    <Menu title="Staff">
      <ListRow
        icon={ClipboardCheck}
        title="Review queue"
        subtitle="Owners and listings waiting to be verified"
        onPress={() => nav.go("ReviewQueue")}
      />
      <ListRow
        icon={Headset}
        title="Staff desk"
        subtitle="Bookings, refunds, payouts and reports"
        onPress={() => nav.go("StaffDesk")}
      />
    </Menu>
  );
}

export function AccountMenu({ user }: { user: User }) {
  const nav = useNav();
  const canConfirmPhone = useConfig().data?.phoneConfirmation && !user.phoneConfirmed;
  return (
    <Menu title="Account">
      <ListRow icon={UserRound} title="Name and phone" onPress={() => nav.go("EditProfile")} />
      {canConfirmPhone && (
        <ListRow
          icon={Smartphone}
          title="Confirm your phone"
          onPress={() => nav.go("ConfirmPhone")}
        />
      )}
      <ListRow icon={KeyRound} title="Ways to sign in" onPress={() => nav.go("SignInWays")} />
      {Boolean(user.teamRoles?.length) && (
        <ListRow icon={UsersRound} title="Your teams" onPress={() => nav.go("MyTeams")} />
      )}
      <ListRow
        icon={Bell}
        title="Notification settings"
        onPress={() => nav.go("NotificationSettings")}
      />
    </Menu>
  );
}

export function HelpMenu() {
  const nav = useNav();
  return (
    <Menu title="Help">
      <ListRow
        icon={ScrollText}
        title="Cancellation and refund policy"
        onPress={() => nav.go("Policy")}
      />
      <ListRow icon={LifeBuoy} title="Write to us" onPress={() => nav.go("Complaint")} />
      <ListRow icon={Phone} title="Contact and complaints" onPress={() => nav.go("Contact")} />
    </Menu>
  );
}

export function AboutMenu() {
  const nav = useNav();
  return (
    <Menu title="Amrai">
      <ListRow icon={Info} title="About us" onPress={() => nav.go("About")} />
      <ListRow icon={IndianRupee} title="Pricing and fees" onPress={() => nav.go("Pricing")} />
      <ListRow icon={FileText} title="Terms of use" onPress={() => nav.go("Terms")} />
      <ListRow icon={House} title="Host terms" onPress={() => nav.go("HostTerms")} />
      <ListRow icon={Lock} title="Privacy policy" onPress={() => nav.go("Privacy")} />
    </Menu>
  );
}

export function DataMenu() {
  const nav = useNav();
  const { download, isPending } = useDownload(downloadMyData);
  return (
    <Menu title="Your data">
      <ListRow
        icon={Download}
        title="Download my data"
        subtitle={isPending ? "Gathering it…" : "Everything that we hold about you"}
        disabled={isPending}
        onPress={() => download({ fileName: "amrai-data.json" })}
      />
      <ListRow
        icon={UserRoundX}
        color="danger"
        title="Delete my account"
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
