import ipaddr from 'ipaddr.js';

/** Reduces an IPv6 address to its /64 prefix, because one subscriber can use every address in it. */
export function toNetworkAddress(ipAddress: string): string {
  const isIpv6 = ipaddr.isValid(ipAddress) && ipaddr.process(ipAddress).kind() === 'ipv6';
  return isIpv6 ? ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/64`).toString() : ipAddress;
}
