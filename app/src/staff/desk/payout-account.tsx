import { getPayoutAccount } from "@amrai/core/contract/staff-money";
import Copy from "lucide-react-native/icons/copy";
import Eye from "lucide-react-native/icons/eye";
import { useApiMutation } from "../../api/queries";
import { Button, IconButton } from "../../ui/button";
import { Card } from "../../ui/card";
import { ListRow } from "../../ui/list-row";
import { copyText } from "../../ui/share";
import { Text } from "../../ui/text";

/** Fetched only when asked for, since each opening is logged, and forgotten when the case closes. */
export function PayoutAccount({ id }: { id: string }) {
  const { data, isPending, mutate } = useApiMutation(getPayoutAccount);
  if (!data) {
    return (
      <Button
        small
        variant="secondary"
        icon={Eye}
        label="Show the account to pay"
        busy={isPending}
        onPress={() => mutate({ params: { id } })}
      />
    );
  }
  const facts = { Holder: data.holder, "Account number": data.accountNumber, IFSC: data.ifsc };
  return (
    <Card tone="neutral" gap={0} padding={3}>
      {Object.entries(facts).map(([name, value]) => (
        <ListRow
          key={name}
          title={value}
          subtitle={name}
          trailing={
            <IconButton icon={Copy} label={`Copy ${name}`} onPress={() => void copyText(value)} />
          }
        />
      ))}
      <Text variant="small" color="muted">
        Pay only this account. If it is closed, the owner must change it in the app.
      </Text>
    </Card>
  );
}
