import type {OcpiLocation} from './locationSchema';

function trimCommas(text: string | null): string {
  return text?.replace(/^[, ]+|[, ]+$/g, '') ?? '';
}

/** Returns "street, postal code city". Operators repeat the postal code in the other two fields. */
export function formatAddress(location: OcpiLocation): string {
  const street = trimCommas(location.address);
  const postalCode = trimCommas(location.postal_code);
  const city = trimCommas(location.city);
  const locality = city.startsWith(`${postalCode} `) ? city : `${postalCode} ${city}`.trim();
  return postalCode && street.includes(locality)
    ? street
    : [street, locality].filter(Boolean).join(', ');
}
