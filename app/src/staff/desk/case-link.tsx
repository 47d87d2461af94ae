import { Button } from "../../ui/button";
import { useCases } from "../review-queue/use-cases";
import type { OpenCase } from "../review-queue/use-cases";

export function CaseLink({ label, ...chosen }: OpenCase & { label: string }) {
  const cases = useCases();
  return <Button variant="link" label={label} onPress={() => cases.open(chosen)} />;
}
