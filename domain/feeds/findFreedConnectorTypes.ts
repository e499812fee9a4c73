import type {ConnectorType} from '../stations/station';
import type {Site} from './site';

/**
 * Returns, by station id, the connector types of the EVSEs that went from another status to
 * available. An EVSE that was not listed before has no earlier status, so it is not a transition.
 */
export function findFreedConnectorTypes(
  previousSites: Map<string, Site>,
  sites: Map<string, Site>,
): Map<string, Set<ConnectorType>> {
  const freedTypes = new Map<string, Set<ConnectorType>>();
  for (const [id, site] of sites) {
    const previousEvses = previousSites.get(id)?.evses ?? [];
    const types = site.evses
      .filter(evse => evse.status === 'available')
      .filter(evse => previousEvses.some(old => old.id === evse.id && old.status !== 'available'))
      .flatMap(evse => evse.connectors.map(connector => connector.type));
    if (types.length > 0) {
      freedTypes.set(id, new Set(types));
    }
  }
  return freedTypes;
}
