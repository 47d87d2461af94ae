import { getIdDocument } from "@amrai/core/contract/kyc";
import { useMutation } from "@tanstack/react-query";
import Eye from "lucide-react-native/icons/eye";
import { messageOf } from "../../api/api-error";
import { fetchFile } from "../../api/client";
import { toast } from "../../device/toast";
import { IdPhoto } from "../../shared/kyc/id-photo";
import { Button } from "../../ui/button";

/** Fetched only when asked for, since each opening is logged, and forgotten when the case closes. */
export function IdDocument({ id }: { id: string }) {
  const open = useMutation({
    mutationFn: async () => asDataUrl(await fetchFile(getIdDocument, { params: { id } })),
    onError: (error) => toast.error(messageOf(error)),
  });
  if (open.data) return <IdPhoto uri={open.data} />;
  return (
    <Button
      variant="secondary"
      icon={Eye}
      label="Show ID photo"
      busy={open.isPending}
      onPress={open.mutate}
    />
  );
}

function asDataUrl(jpeg: Uint8Array) {
  return `data:image/jpeg;base64,${btoa(Array.from(jpeg, (byte) => String.fromCharCode(byte)).join(""))}`;
}
