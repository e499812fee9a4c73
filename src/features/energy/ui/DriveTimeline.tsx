import type {ReactElement} from 'react';
import type {ChargeStop} from '@/domain/energy/chargeStop';
import {buildEnergyTimeline, type Stretch} from '@/domain/energy/energyTimeline';
import type {Route} from '@/domain/track/track';
import type {Trip} from '@/domain/trips/trip';
import {Card} from '@/shared/ui/Card';
import {ChargeRow, StretchRow} from './TimelineRows';

interface DriveTimelineProps {
  drive: Trip;
  route: Route | null;
  chargeStops: readonly ChargeStop[];
  onEditReadings: () => void;
  onEditCharge: (chargeStop: ChargeStop) => void;
}

export function DriveTimeline(props: DriveTimelineProps): ReactElement | null {
  const {drive, route, chargeStops, onEditReadings, onEditCharge} = props;
  const entries = buildEnergyTimeline(drive, chargeStops, route);

  function getMissingReadingEditor(stretch: Stretch): (() => void) | null {
    if (drive.batteryKwh === null) {
      return onEditReadings;
    }
    if (stretch.startPct !== null && stretch.endPct !== null) {
      return null;
    }
    const charge = stretch.startPct === null ? stretch.previousCharge : stretch.nextCharge;
    return charge ? () => onEditCharge(charge) : onEditReadings;
  }

  if (entries.length === 0) {
    return null;
  }
  return (
    <Card className="gap-0.5">
      {entries.map(entry =>
        entry.kind === 'stretch' ? (
          <StretchRow
            key={entry.number}
            stretch={entry}
            onAddReading={getMissingReadingEditor(entry)}
          />
        ) : (
          <ChargeRow
            key={entry.chargeStop.id}
            entry={entry}
            period={drive.summary}
            onPress={() => onEditCharge(entry.chargeStop)}
          />
        ),
      )}
    </Card>
  );
}
