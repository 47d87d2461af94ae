import { formatPhone } from "@amrai/core/phone";
import { t } from "@amrai/core/translate";
import { firstName } from "@amrai/core/wording";
import Copy from "lucide-react-native/icons/copy";
import Navigation from "lucide-react-native/icons/navigation";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useOnline } from "../../api/online";
import type { Position } from "../../device/map-content";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { MapView } from "../../ui/map/map";
import { Section } from "../../ui/section";
import { copyText, openOutside } from "../../ui/share";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

interface ArrivalProps {
  arrival: Position & { address: string; directions: string; phone?: string; hostName?: string };
  /** Further rows. */
  children?: ReactNode;
}

export function Arrival({ arrival, children }: ArrivalProps) {
  const { address, directions, lat, lng, phone, hostName } = arrival;
  return (
    <Section title={t("Getting there")}>
      {useOnline() && <MapView still label={t("Map of the property")} pin={{ lat, lng }} />}
      <Stack gap={1}>
        <Text selectable weight="medium">
          {address}
        </Text>
        {directions !== "" && (
          <Text selectable color="muted">
            {directions}
          </Text>
        )}
      </Stack>
      <Divided>
        <ListRow
          icon={Navigation}
          title={t("Get directions")}
          onPress={() => openDirections(arrival)}
        />
        {phone ? <CallRow {...{ phone, hostName }} /> : null}
        <ListRow
          icon={Copy}
          title={t("Copy the address")}
          onPress={() => copyText(address, t("Address copied"))}
        />
        {children}
      </Divided>
    </Section>
  );
}

/** An owner gives only the street, which would lead a driver nowhere once it is copied. */
export function withTown<T extends { address: string }>(arrival: T, town: string): T {
  return { ...arrival, address: `${arrival.address}, ${town}` };
}

export function CallRow({ phone, hostName }: { phone: string; hostName?: string }) {
  return (
    <ListRow
      icon={Phone}
      title={hostName ? t("Call {name}", { name: firstName(hostName) }) : t("Call the host")}
      subtitle={formatPhone(phone)}
      onPress={() => openOutside(`tel:${phone}`)}
    />
  );
}

export const openDirections = ({ lat, lng }: Position): void =>
  openOutside(`https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`);
