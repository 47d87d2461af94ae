import type { BookingCase } from "@amrai/core/contract/staff";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { AmountLine } from "../../ui/amount-lines";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { Labelled } from "../../ui/forms/field";
import { Section } from "../../ui/section";
import { copyText } from "../../ui/share";
import { Sheet } from "../../ui/sheet";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { Deadline } from "./deadline";

const statusNames = {
  open: "Needs our answer",
  under_review: "The bank is deciding",
  won: "Won",
  lost: "Lost",
  closed: "Closed with no loss",
};

export function Disputes({ disputes, evidence }: Pick<BookingCase, "disputes" | "evidence">) {
  return (
    <Section title={disputes.length > 1 ? "Disputes" : "Dispute"}>
      {disputes.map(({ id, paymentId, amount, status, reason, respondBy }) => (
        <Card key={id} gap={2}>
          <AmountLine strong label={statusNames[status]} amount={amount} />
          {status === "open" && (
            <>
              <Deadline at={respondBy} />
              <Text variant="small">
                {`Answer it in Razorpay's dashboard by ${formatInstant(respondBy)}, or it is lost.`}
              </Text>
            </>
          )}
          {reason !== null && <Text variant="small">{`The bank's reason: ${reason}.`}</Text>}
          <Text selectable variant="small" color="muted">{`${id}\n${paymentId}`}</Text>
          <Evidence evidence={evidence} />
        </Card>
      ))}
    </Section>
  );
}

function Evidence({ evidence }: Pick<BookingCase, "evidence">) {
  const [open, setOpen] = useState(false);
  const text = evidence.map(({ heading, lines }) => [heading, ...lines].join("\n")).join("\n\n");
  return (
    <Row>
      <Button small variant="soft" label="See the evidence" onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Evidence for the bank"
        footer={<Button icon={Copy} label="Copy all of it" onPress={() => void copyText(text)} />}
      >
        {evidence.map(({ heading, lines }) => (
          <Labelled key={heading} label={heading}>
            <Text selectable variant="small" color="muted">
              {lines.join("\n")}
            </Text>
          </Labelled>
        ))}
      </Sheet>
    </Row>
  );
}
