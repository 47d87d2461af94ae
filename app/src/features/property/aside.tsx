import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Card } from "../../ui/card";
import { shadows, space } from "../../ui/theme";

const keptInView = Platform.select<object>({ web: { position: "sticky", top: space(4) } });

/** The card that stays beside a wide page while it scrolls. */
export function Aside({ children }: { children: ReactNode }) {
  return (
    <Card gap={4} padding={6} style={[{ width: 420, boxShadow: shadows.raised }, keptInView]}>
      {children}
    </Card>
  );
}
