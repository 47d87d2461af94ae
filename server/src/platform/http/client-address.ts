import { isIPv6 } from "node:net";

/** Whom a rate limit counts against. One IPv6 subscriber holds a whole /64, so that is one client. */
export function clientOf({ ip }: { ip: string }) {
  if (!isIPv6(ip) || ip.includes(".")) return ip;

  const [head = [], tail = []] = ip.split("::").map((half) => half.split(":").filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill("0"), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(":");
}
