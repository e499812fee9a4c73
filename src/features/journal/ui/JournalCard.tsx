import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {computeCombinedConsumption} from '@/domain/energy/consumption';
import {measureConsumption} from '@/domain/format/measurements';
import {describeJourney} from '@/domain/journeys/describeJourney';
import {isJourney} from '@/domain/journeys/journey';
import type {JournalEntry} from '@/domain/trips/journalEntries';
import {usePhotoUris} from '@/entities/moment/model/usePhotoUris';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useTripSyncState} from '@/entities/trip/model/tripSyncState';
import {SyncBadge} from '@/entities/trip/ui/SyncBadge';
import {TripCard, type TripCardProps} from '@/entities/trip/ui/TripCard';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useRecords} from '@/shared/storage/useRecords';
import {LinearGradient} from '@/shared/ui/LinearGradient';
import {useThumbnail} from '../model/useThumbnail';

interface JournalCardProps extends Pick<TripCardProps, 'onPress' | 'onLongPress' | 'isSelected'> {
  entry: JournalEntry;
}

const OVERLAY_COLORS = ['rgba(4, 37, 44, 0.18)', 'rgba(4, 37, 44, 0)', 'rgba(4, 37, 44, 0.32)'];

export function JournalCard({entry, ...cardProps}: JournalCardProps): ReactElement {
  const {trip, parts, cover} = entry;
  const units = useUnits();
  const snapshot = useThumbnail(trip);
  const isPending = useTripSyncState(trip.id) === 'pending';
  const photoUris = usePhotoUris(useMemo(() => (cover ? [cover] : []), [cover]));
  const consumption = computeCombinedConsumption(parts, useRecords(useRepositories().chargeStops));
  const highlight =
    consumption.kind === 'estimated'
      ? {
          label: `Per 100 ${units === 'metric' ? 'km' : 'mi'}`,
          measurement: {...measureConsumption(consumption.kwhPer100Km, units), unit: 'kWh'},
        }
      : undefined;

  return (
    <TripCard
      {...cardProps}
      trip={trip}
      units={units}
      hasYear={false}
      snapshot={snapshot}
      highlight={highlight}
      coverUri={cover && photoUris.get(cover.id)}
      coverOverlay={<LinearGradient colors={OVERLAY_COLORS} style={StyleSheet.absoluteFill} />}
      journeyLabel={isJourney(trip) ? describeJourney(trip.summary, parts.length) : undefined}
      accessory={isPending && <SyncBadge tripId={trip.id} />}
    />
  );
}
