import { lookup } from "node:dns";
import { isIP } from "node:net";
import type { LookupFunction } from "node:net";
import ipaddr from "ipaddr.js";
import { Agent, buildConnector } from "undici";
import { FeedFailure } from "../ports/feeds";

/** Every public IPv6 address lies in this range. The library also calls unassigned ones unicast. */
const globalIpv6 = "2000::/3";

/**
 * Connections that reach only the public internet and `privateRanges`. The address is judged as
 * the socket is opened, so a name can't point at one host when it is checked and another after.
 */
export function openPublicConnections(privateRanges: string[]): Agent {
  function refusalOf(addresses: string[]) {
    const isAllowed = (address: string) =>
      isPublic(address) || privateRanges.some((range) => isWithin(range, address));
    return addresses.every(isAllowed) ? null : new FeedFailure("not_public");
  }

  const guardedLookup: LookupFunction = (name, options, done) =>
    lookup(name, options, (error, found, family) => {
      if (error) return done(error, found);
      const addresses = typeof found === "string" ? [found] : found.map(({ address }) => address);
      done(refusalOf(addresses), found, family);
    });
  const connect = buildConnector({ lookup: guardedLookup });

  return new Agent({
    connect(target, done) {
      // Node looks nothing up for a host that is given as an address.
      const refusal = isIP(target.hostname) ? refusalOf([target.hostname]) : null;
      if (refusal) done(refusal, null);
      else connect(target, done);
    },
  });
}

export function isPublic(address: string): boolean {
  const parsed = ipaddr.parse(address);
  return (
    parsed.range() === "unicast" && (parsed.kind() === "ipv4" || isWithin(globalIpv6, address))
  );
}

function isWithin(range: string, address: string) {
  const [network, bits] = ipaddr.parseCIDR(range);
  const parsed = ipaddr.parse(address);
  return parsed.kind() === network.kind() && parsed.match(network, bits);
}
