import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

/** Unlike a `DetailRow`, it breaks inside a word, since an address can be wider than a phone. */
export function EmailRow({ email }: { email: string | null }) {
  return (
    <Row gap={4} align="flex-start">
      <Text color="muted">Email</Text>
      <Stack flex>
        <Text selectable weight="medium" align="right">
          {email ?? "None"}
        </Text>
      </Stack>
    </Row>
  );
}
