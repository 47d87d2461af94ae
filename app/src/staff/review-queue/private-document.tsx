import type { getIdDocument } from "@amrai/core/contract/kyc";
import type { getProof } from "@amrai/core/contract/listings";
import { useMutation } from "@tanstack/react-query";
import Eye from "lucide-react-native/icons/eye";
import type { ReactNode } from "react";
import { messageOf } from "../../api/api-error";
import { fetchFile } from "../../api/client";
import { toast } from "../../device/toast";
import { IdPhoto } from "../../shared/kyc/id-photo";
import type { DocumentNoun } from "../../shared/kyc/id-photo";
import { Button } from "../../ui/button";

interface PrivateDocumentProps {
  route: typeof getIdDocument | typeof getProof;
  id: string;
  label: string;
  noun?: DocumentNoun;
  /** Shown under it once it is open. */
  children?: ReactNode;
}

/** Fetched only when asked for, since each opening is logged, and forgotten when the case closes. */
export function PrivateDocument({ route, id, label, noun, children }: PrivateDocumentProps) {
  const open = useMutation({
    mutationFn: async () => asDataUrl(await fetchFile(route, { params: { id } })),
    onError: (error) => toast.error(messageOf(error)),
  });
  if (open.data) {
    return (
      <>
        <IdPhoto uri={open.data} noun={noun} />
        {children}
      </>
    );
  }
  return (
    <Button
      variant="secondary"
      icon={Eye}
      label={label}
      busy={open.isPending}
      onPress={open.mutate}
    />
  );
}

function asDataUrl(jpeg: Uint8Array) {
  return `data:image/jpeg;base64,${btoa(Array.from(jpeg, (byte) => String.fromCharCode(byte)).join(""))}`;
}
