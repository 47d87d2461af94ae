import { features } from "@amrai/server/features";
import { changeSamples } from "./samples/changes";
import { guestSamples } from "./samples/guests";
import { messageSamples } from "./samples/messages";
import { openSamples } from "./samples/open";
import { ownerSamples } from "./samples/owners";
import { signInWaySamples } from "./samples/sign-in-ways";
import { staffSamples } from "./samples/staff";
import { taxSamples } from "./samples/tax";
import { teamSamples } from "./samples/teams";

const samples = [
  ...openSamples,
  ...guestSamples,
  ...ownerSamples,
  ...changeSamples,
  ...messageSamples,
  ...signInWaySamples,
  ...teamSamples,
  ...staffSamples,
  ...taxSamples,
];

/** Every route that the server serves, each with a request that succeeds. */
export const servedRoutes = features
  .flatMap((feature) => feature.routes ?? [])
  .map(({ route }) => {
    const name = `${route.method} ${route.path}`;
    const sample = samples.find((each) => each.route === route);
    if (!sample) throw new Error(`${name} needs a sample in test/routes/samples.`);
    return { name, ...sample };
  });
