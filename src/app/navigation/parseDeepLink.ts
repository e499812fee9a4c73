export type DeepLink =
  | {name: 'StationDetail'; params: {stationId: string}}
  | {name: 'LinkedTrip'; params: {shareToken: string}};

const APP_SCHEME_PREFIX = 'wayvolt://';

/** Returns the screen for `wayvolt://<path>` or `<publicBaseUrl>/<path>`, or null for another URL. */
export function parseDeepLink(url: string, publicBaseUrl: string): DeepLink | null {
  const prefix = [APP_SCHEME_PREFIX, `${publicBaseUrl}/`].find(candidate =>
    url.startsWith(candidate),
  );
  const match = prefix && /^(station|t)\/([^/?#]+)/.exec(url.slice(prefix.length));
  if (!match) {
    return null;
  }
  try {
    const id = decodeURIComponent(match[2]);
    return match[1] === 'station'
      ? {name: 'StationDetail', params: {stationId: id}}
      : {name: 'LinkedTrip', params: {shareToken: id}};
  } catch {
    return null;
  }
}
