import { dateInIndia } from "@amrai/core/dates";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addOn, slot } from "../furnished/details";
import { fetchText } from "../support/client";
import { awkwardValue } from "./awkward-values";
import type { Input, Sample } from "./samples/sample";
import { servedRoutes } from "./served-routes";
import { breakages, fieldsOf, toWire, withValue } from "./spoil-request";
import type { Field, Wire } from "./spoil-request";
import { useStage } from "./use-stage";

const seed = Number(process.env.SEED ?? 1);
const triesPerField = Number(process.env.TRIES_PER_FIELD ?? 2);

const stage = useStage();
/** Routes that share a schema would otherwise all be sent the same values. */
const seedFor = (sample: Sample) => seed * 1000 + servedRoutes.findIndex((each) => each === sample);
const named = (samples: typeof servedRoutes) => samples.map((each) => [each.name, each] as const);

describe("awkward values are taken, or refused with nothing changed:", { timeout: 600_000 }, () => {
  const withFields = servedRoutes.filter(({ route }) => fieldsOf(route).length > 0);

  test.each(named(withFields))("%s", async (_, sample) => {
    const fields = fieldsOf(sample.route);
    const someEdits = fc.array(fc.oneof(...fields.map(editOf)), { minLength: 1, maxLength: 2 });
    const property = fc.asyncProperty(someEdits, async (edits) => {
      const edited = (input: Input) =>
        edits.reduce((spoilt, { path, value }) => withValue(spoilt, path, value), input);
      await expectNoHarm(sample, (input) => toWire(sample.route, edited(input)));
    });
    await fc.assert(property, {
      seed: seedFor(sample),
      numRuns: fields.length * triesPerField,
      unbiased: true,
      endOnFailure: true,
    });
  });
});

describe("a broken body does no harm:", () => {
  const withBody = servedRoutes.filter(({ route }) => route.body ?? route.rawBody);

  test.each(named(withBody))("%s", async (_, sample) => {
    const all = Object.entries(breakages);
    // One parser reads every JSON body, so those routes share the breakages out among them.
    const share = { seed: seedFor(sample), numRuns: Math.min(2 * triesPerField, 40) };
    const { upload, rawBody } = sample.route;
    const chosen = (upload ?? rawBody) ? all : fc.sample(fc.noBias(fc.constantFrom(...all)), share);
    for (const [how, spoil] of chosen) {
      await expectNoHarm(sample, (input) => toWire(sample.route, input).then(spoil), how);
    }
  });
});

function editOf({ path, schema }: Field) {
  const { market, property, draft, confirmed, held, reviewed, users } = stage;
  const ids = [property, draft, confirmed, held, reviewed, users.leaver, slot.id, addOn.id];
  const name = path.findLast((step) => typeof step === "string")!;
  const values = awkwardValue(name, schema, dateInIndia(market.clock.now()), ids);
  return values.map((value) => ({ path, value }));
}

async function expectNoHarm(sample: Sample, spoil: (input: Input) => Promise<Wire>, how = "") {
  const { status, text, changed } = await stage.trySample(sample, async (input) => {
    const { address, headers, body } = await spoil(input);
    return fetchText(stage.market.url + address, {
      method: sample.route.method,
      headers: { ...headers, authorization: `Bearer ${stage.tokens[sample.by]}` },
      body,
    });
  });
  expect(status, how).toBeLessThan(500);
  if (status < 400) return;
  expect({ changed, ...JSON.parse(text) }, how).toMatchObject({
    changed: false,
    error: { code: expect.any(String), message: expect.stringMatching(/\w/) },
  });
}
