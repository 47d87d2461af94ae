import type { Photo as StoredPhoto } from "@amrai/core/contract/media";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useNav } from "../../navigation/use-nav";
import { Card } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { Photo } from "../../ui/photo";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, space } from "../../ui/theme";

interface PlaceSummaryProps {
  photo: StoredPhoto | null | undefined;
  name: string;
  detail: string;
  children?: ReactNode;
}

/** Reminds a guest which place a screen or a row is about. */
export function PlaceSummary({ photo, name, detail, children }: PlaceSummaryProps) {
  return (
    <Row gap={3.5}>
      <Photo
        photo={photo}
        size="thumb"
        style={{ width: 92, height: 92, borderRadius: radius.medium }}
      />
      <Stack flex gap={0.5}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {/* One long word, such as a town's name, is cut short and not broken in two. */}
        <Text variant="small" color="muted" numberOfLines={/\s/.test(detail) ? undefined : 1}>
          {detail}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

/** The same with a large photo, as a way to the farmhouse's page. */
export function PlaceCard({
  photo,
  name,
  detail,
  id,
}: Omit<PlaceSummaryProps, "children"> & { id: string }) {
  const nav = useNav();
  return (
    <Card gap={0} padding={0} onPress={() => nav.go("Property", { id })}>
      <Photo photo={photo} size="card" style={{ aspectRatio: 2 }} />
      <Stack style={{ paddingHorizontal: space(4), paddingVertical: space(1) }}>
        <ListRow
          title={name}
          subtitle={detail}
          trailing={<Icon icon={ChevronRight} size={18} color="muted" />}
        />
      </Stack>
    </Card>
  );
}
