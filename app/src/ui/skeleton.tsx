import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { DimensionValue } from "react-native";
import { Row, Stack } from "./stack";
import { radius, useColors } from "./theme";

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  aspectRatio?: number;
  corner?: keyof typeof radius;
}

/** A grey shape where content will be. */
export function Skeleton({ width = "100%", height = 16, aspectRatio, corner }: SkeletonProps) {
  const colors = useColors();
  const size = aspectRatio ? { width, aspectRatio } : { width, height };
  const borderRadius = radius[corner ?? "small"];
  return <View style={[size, { borderRadius, backgroundColor: colors.sunken }]} />;
}

export function RowsSkeleton({ count = 4 }: { count?: number }) {
  return (
    <Loading>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap={4}>
          <Skeleton width={72} height={72} corner="medium" />
          <Stack flex gap={2.5}>
            <Skeleton width="75%" />
            <Skeleton width="50%" height={12} />
            <Skeleton width="30%" height={12} />
          </Stack>
        </Row>
      ))}
    </Loading>
  );
}

export function CardSkeleton() {
  return (
    <Loading gap={2.5}>
      <Skeleton aspectRatio={4 / 3} corner="large" />
      <Skeleton width="70%" />
      <Skeleton width="45%" height={12} />
      <Skeleton width="30%" height={12} />
    </Loading>
  );
}

export function PageSkeleton() {
  return (
    <Loading gap={4}>
      <Skeleton height={160} corner="large" />
      <Skeleton width="65%" height={24} />
      <Skeleton />
      <Skeleton width="85%" />
      <Skeleton width="40%" />
      <Skeleton height={110} corner="large" />
    </Loading>
  );
}

export function Loading({ gap = 5, children }: { gap?: number; children: ReactNode }) {
  return (
    <Stack accessible role="progressbar" aria-label={t("Loading")} gap={gap}>
      {children}
    </Stack>
  );
}
