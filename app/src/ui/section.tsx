import type { ReactNode } from "react";
import { Row, Stack } from "./stack";
import { Text } from "./text";

interface SectionProps {
  title: string;
  hint?: string;
  /** Sits at the end of the title's line. */
  action?: ReactNode;
  gap?: number;
  children?: ReactNode;
}

export function Section({ title, hint, action, gap = 3, children }: SectionProps) {
  return (
    <Stack gap={gap}>
      <Row gap={3}>
        <Stack flex>
          <Text variant="heading">{title}</Text>
          {hint !== undefined && (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          )}
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
