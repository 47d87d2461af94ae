import type { PaymentOrder, PaymentResult, PaymentSheet } from "@amrai/app/src/device/services";
import { Button } from "@amrai/app/src/ui/button";
import { choicesOf } from "@amrai/app/src/ui/choice";
import { Notice } from "@amrai/app/src/ui/notice";
import { Segments } from "@amrai/app/src/ui/segments";
import { Sheet } from "@amrai/app/src/ui/sheet";
import { Row, Stack } from "@amrai/app/src/ui/stack";
import { Text } from "@amrai/app/src/ui/text";
import { formatRupees } from "@amrai/core/money";
import { useState } from "react";
import { create } from "zustand";
import { askConsole } from "./dev-console";

interface Checkout {
  order: PaymentOrder;
  finish: (result: PaymentResult) => void;
}

const useCheckout = create<{ checkout?: Checkout }>(() => ({}));

export const paymentSheet: PaymentSheet = {
  open: (order) =>
    new Promise((resolve) => {
      const timeout = setTimeout(() => finish({ status: "closed" }), order.timeoutSeconds * 1000);
      function finish(result: PaymentResult) {
        clearTimeout(timeout);
        useCheckout.setState({ checkout: undefined });
        resolve(result);
      }
      useCheckout.setState({ checkout: { order, finish } });
    }),
};

export function StandInPaymentSheet() {
  const { checkout } = useCheckout();
  return checkout ? <OpenSheet {...checkout} /> : null;
}

const methods = choicesOf({ upi: "UPI", card: "Card", netbanking: "Net banking" });

function OpenSheet({ order, finish }: Checkout) {
  const [method, setMethod] = useState<(typeof methods)[number]["value"]>("upi");
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);
  const close = () => finish({ status: "closed" });

  async function pay(outcome: "captured" | "failed" | "under_way") {
    setBusy(true);
    try {
      const proof = await askConsole<{ paymentId: string; signature: string }>(
        `/orders/${order.orderId}/checkout`,
        { outcome, method },
      );
      if (outcome === "captured") finish({ status: "paid", ...proof });
      else if (outcome === "under_way") close();
      else setProblem("The bank declined this payment. Try again, or close the sheet.");
    } catch {
      setProblem("The gateway did not take this payment.");
    }
    setBusy(false);
  }

  const footer = (
    <>
      <Button label="Pay successfully" busy={busy} onPress={() => pay("captured")} />
      <Row gap={2}>
        <Button flex small variant="secondary" label="Fail payment" onPress={() => pay("failed")} />
        <Button
          flex
          small
          variant="secondary"
          label="Leave pending"
          onPress={() => pay("under_way")}
        />
      </Row>
    </>
  );
  return (
    <Sheet open title="Stand-in payment sheet" onClose={close} footer={footer}>
      <Notice tone="warning" message="This stands in for Razorpay. No real money moves." />
      <Stack>
        <Text variant="figure">{formatRupees(order.amount)}</Text>
        <Text color="muted">{order.description}</Text>
      </Stack>
      <Segments label="Payment method" options={methods} value={method} onChange={setMethod} />
      {problem && <Notice tone="danger" message={problem} />}
    </Sheet>
  );
}
