import { dayHeight } from "../../ui/calendar/day-cell";
import { Loading, Skeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { space } from "../../ui/theme";

export function MonthSkeleton() {
  return (
    <Loading gap={1}>
      {Array.from({ length: 5 }, (_, week) => (
        <Row key={week} gap={1}>
          {Array.from({ length: 7 }, (_, day) => (
            <Stack key={day} flex>
              <Skeleton height={dayHeight - space(1)} corner="medium" />
            </Stack>
          ))}
        </Row>
      ))}
    </Loading>
  );
}

export function TimelineSkeleton() {
  return (
    <Loading>
      {Array.from({ length: 4 }, (_, lane) => (
        <Stack key={lane} gap={2}>
          <Skeleton width={180} />
          <Skeleton height={48} corner="medium" />
        </Stack>
      ))}
    </Loading>
  );
}
