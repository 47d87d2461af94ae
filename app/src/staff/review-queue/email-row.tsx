import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";

/** An address can be wider than a phone, so unlike a `DetailRow`'s value it drops under its label. */
export function EmailRow({ email }: { email: string | null }) {
  return (
    <Row wrap justify="space-between" style={{ columnGap: space(4) }}>
      <Text color="muted">Email</Text>
      <Text selectable weight="medium" style={{ maxWidth: "100%" }}>
        {email ?? "None"}
      </Text>
    </Row>
  );
}
