import type {ReactElement} from 'react';
import {describeAvailability, type Availability} from '@/domain/stations/availability';
import type {ConnectorStatus} from '@/domain/stations/station';
import type {ColorToken} from '@/shared/theme/palettes';
import {Badge} from '@/shared/ui/Badge';

const STATUS_COLORS: Record<ConnectorStatus, ColorToken> = {
  available: 'statusAvailable',
  occupied: 'statusOccupied',
  offline: 'statusOffline',
  unknown: 'statusUnknown',
};

export function getStatusColor(status: ConnectorStatus, isStale: boolean): ColorToken {
  return STATUS_COLORS[isStale ? 'unknown' : status];
}

interface AvailabilityBadgeProps {
  availability: Availability;
  isStale: boolean;
}

export function AvailabilityBadge({availability, isStale}: AvailabilityBadgeProps): ReactElement {
  return (
    <Badge
      label={describeAvailability(availability, isStale)}
      color={getStatusColor(availability.status, isStale)}
    />
  );
}
