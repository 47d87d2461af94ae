import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { useCases } from "../review-queue/use-cases";
import type { OpenCase } from "../review-queue/use-cases";

export function CaseLink({ label, ...chosen }: OpenCase & { label: string }) {
  const cases = useCases();
  return <Button variant="link" label={label} onPress={() => cases.open(chosen)} />;
}

export function ThreadLink({ id, isProblem }: { id: string; isProblem?: boolean }) {
  const nav = useNav();
  return (
    <Button
      variant="link"
      label={isProblem ? "Open the problem" : "Read the conversation"}
      onPress={() => nav.go(isProblem ? "StaffThread" : "StaffReading", { id })}
    />
  );
}
