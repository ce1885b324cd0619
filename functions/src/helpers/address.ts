import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_BYTES = 8;

/**
 * The network that a call came from. Google's front end appends the address that it saw to
 * X-Forwarded-For; every earlier entry is the caller's own word. An IPv6 subscriber holds a whole
 * /64, so that counts as one address.
 */
export function networkOf(forwardedFor: string | undefined): string {
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? '';
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.')
    : 'unknown';
}
