import type { Photo as StoredPhoto } from "@amrai/core/contract/media";
import type { ReactNode } from "react";
import { Photo } from "../../ui/photo";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius } from "../../ui/theme";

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
