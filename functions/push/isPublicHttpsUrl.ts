import ipaddr from 'ipaddr.js';

const RESERVED_DOMAIN_PATTERN =
  /\.(localhost|local|localdomain|internal|intranet|lan|home|corp|arpa|test|invalid|onion)$/;

/** Returns whether `text` is an HTTPS URL without credentials whose host is on the internet. */
export function isPublicHttpsUrl(text: string): boolean {
  if (!URL.canParse(text)) {
    return false;
  }
  // The parser rewrites decimal, octal and hexadecimal IPv4 forms to dotted decimal.
  const {protocol, username, password, hostname} = new URL(text);
  if (protocol !== 'https:' || username || password) {
    return false;
  }
  const host = hostname.replace(/^\[|\]$|\.+$/g, '');
  return ipaddr.isValid(host)
    ? ipaddr.process(host).range() === 'unicast'
    : host.includes('.') && !RESERVED_DOMAIN_PATTERN.test(host);
}
