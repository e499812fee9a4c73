import type {Connector, ConnectorStatus} from './station';

export interface Availability {
  availableCount: number;
  totalCount: number;
  status: ConnectorStatus;
}

/** A site is out of order only when every EVSE is, so `offline` comes last. */
const STATUS_PRECEDENCE: ConnectorStatus[] = ['available', 'occupied', 'unknown', 'offline'];

/** Counts the EVSEs behind `connectors`, because an EVSE charges one car at a time. */
export function countAvailability(connectors: readonly Connector[]): Availability {
  const statuses = [...new Map(connectors.map(({evseId, status}) => [evseId, status])).values()];
  return {
    availableCount: statuses.filter(status => status === 'available').length,
    totalCount: statuses.length,
    status: STATUS_PRECEDENCE.find(status => statuses.includes(status)) ?? 'unknown',
  };
}

/** Returns "4 of 6 free", or "Was 4 of 6 free" for a stale status. */
export function describeAvailability(availability: Availability, isStale: boolean): string {
  const {availableCount, totalCount, status} = availability;
  if (status === 'unknown') {
    return 'No live status';
  }
  const text = {
    available: `${availableCount} of ${totalCount} free`,
    occupied: 'Occupied',
    offline: 'Out of order',
  }[status];
  return isStale ? `Was ${text.toLowerCase()}` : text;
}
