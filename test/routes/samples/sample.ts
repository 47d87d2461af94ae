import type { RequestOf, Route } from "@amrai/core/contract/route";
import type { People } from "../../furnished/details";
import type { Stage } from "../stage";

export type Input<R extends Route = Route> = Partial<RequestOf<R>> & {
  file?: Uint8Array;
  rawBody?: Uint8Array | string;
};

/** A request that succeeds when `by` sends it. `prepare` may first bring its records to the right state. */
export interface Sample {
  route: Route;
  by: keyof People;
  prepare: (stage: Stage) => Input | Promise<Input>;
}

export const sentBy =
  (by: keyof People) =>
  <R extends Route>(
    route: R,
    prepare: (stage: Stage) => Input<R> | Promise<Input<R>> = () => ({}),
  ): Sample => ({ route, by, prepare });

export const at = (id: string) => ({ params: { id } });

export const as = ({ market, tokens }: Stage, role: keyof People) => market.as(tokens[role]);
