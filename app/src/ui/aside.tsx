import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Card } from "./card";
import { Stack } from "./stack";
import { shadows, space } from "./theme";

const keptInView = Platform.select<object>({ web: { position: "sticky", top: space(2) } });

/** The column that stays beside a wide page while it scrolls. */
export function Aside({ children }: { children: ReactNode }) {
  return (
    <Stack gap={4} style={[{ width: "42%", maxWidth: 420 }, keptInView]}>
      {children}
    </Stack>
  );
}

export function AsideCard({ children }: { children: ReactNode }) {
  return (
    <Aside>
      <Card gap={4} padding={6} style={{ boxShadow: shadows.raised }}>
        {children}
      </Card>
    </Aside>
  );
}
