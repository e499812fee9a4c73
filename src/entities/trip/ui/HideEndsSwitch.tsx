import type {ReactElement} from 'react';
import {joinMeasurement, measureProximity} from '@/domain/format/measurements';
import {HIDDEN_END_LENGTH_M, HIDDEN_RADIUS_M} from '@/domain/sharing/redactTrack';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useRecord} from '@/shared/storage/useRecords';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {useChangePrivacy} from '../model/useChangePrivacy';

export function HideEndsSwitch({tripId}: {tripId: string}): ReactElement | null {
  const trip = useRecord(useRepositories().trips, tripId);
  const changePrivacy = useChangePrivacy();
  const units = useUnits();
  const [length, radius] = [HIDDEN_END_LENGTH_M, HIDDEN_RADIUS_M].map(lengthM =>
    joinMeasurement(measureProximity(lengthM, units)),
  );
  return trip ? (
    <SwitchRow
      title="Hide start and finish"
      subtitle={`Others don't see the first and last ${length}, or anything within ${radius} of either end. Images and videos follow this too.`}
      isOn={trip.hideEnds}
      onChange={hideEnds => void changePrivacy(trip, {hideEnds})}
    />
  ) : null;
}
