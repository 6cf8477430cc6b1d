const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Reduces an IPv6 address to its /64 prefix, because one subscriber can use every address in it. */
export function toNetworkAddress(ipAddress: string): string {
  const isIpv4 = ipAddress.includes('.');
  if (isIpv4) return ipAddress;

  const [head = [], tail = []] = ipAddress.split('::').map((part) => part.match(/[^:]+/g) ?? []);
  const omittedGroups = Array.from(
    { length: IPV6_GROUP_COUNT - head.length - tail.length },
    () => '0',
  );
  const prefixGroups = [...head, ...omittedGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT);
  return `${prefixGroups.join(':')}::/64`;
}
