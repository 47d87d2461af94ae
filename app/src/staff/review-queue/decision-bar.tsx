import type { approveKyc, rejectKyc } from "@amrai/core/contract/kyc";
import type { approveListing, rejectListing } from "@amrai/core/contract/listings";
import { useState } from "react";
import { useApiMutation } from "../../api/queries";
import { toast } from "../../device/toast";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { ReasonSheet } from "../../ui/reason-sheet";
import { ActionBar } from "../../ui/screen";
import { Row } from "../../ui/stack";

export interface CaseProps {
  id: string;
  onDecided: () => void;
}

interface DecisionBarProps extends CaseProps {
  routes: {
    approve: typeof approveKyc | typeof approveListing;
    reject: typeof rejectKyc | typeof rejectListing;
  };
  commonReasons: string[];
  version: number;
  isWaiting: boolean;
  /** Sent with an approval. */
  findings?: { proofChecked: boolean };
}

export function DecisionBar(props: DecisionBarProps) {
  // The case refreshes in the background, and nobody may approve a version that they have not read.
  const [versionRead, setVersionRead] = useState(props.version);
  const hasChanged = props.isWaiting && versionRead !== props.version;
  return (
    <ActionBar>
      {!props.isWaiting && <Notice message="This is no longer waiting for review." />}
      {hasChanged && (
        <Notice
          tone="warning"
          message="The owner changed this while you were reading. Check it again."
        >
          <Button
            variant="link"
            label="I have checked it"
            onPress={() => setVersionRead(props.version)}
          />
        </Notice>
      )}
      {props.isWaiting && !hasChanged && <Choices {...props} />}
    </ActionBar>
  );
}

function Choices({ id, version, findings, routes, commonReasons, onDecided }: DecisionBarProps) {
  const [isRejecting, setRejecting] = useState(false);
  const decided = (outcome: string) => () => {
    toast.success(`${outcome}. We've told the owner.`);
    onDecided();
  };
  const approve = useApiMutation(routes.approve, { onSuccess: decided("Approved") });
  const reject = useApiMutation(routes.reject, { onSuccess: decided("Rejected") });
  return (
    <Row gap={3}>
      <Button flex variant="secondary" label="Reject" onPress={() => setRejecting(true)} />
      <Button
        flex
        label="Approve"
        busy={approve.isPending}
        onPress={() => approve.mutate({ params: { id }, body: { version, ...findings } })}
      />
      <ReasonSheet
        danger
        open={isRejecting}
        onClose={() => setRejecting(false)}
        title="What needs fixing?"
        hint="The owner reads this."
        suggestions={commonReasons}
        draft={`rejection:${id}`}
        confirmLabel="Reject and tell the owner"
        onConfirm={(reason) => reject.mutateAsync({ params: { id }, body: { version, reason } })}
      />
    </Row>
  );
}
