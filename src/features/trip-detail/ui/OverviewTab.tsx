import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {getCountryName} from '@/domain/format/countries';
import {measureDistance, measureDuration, measureElevation} from '@/domain/format/measurements';
import type {Trip} from '@/domain/trips/trip';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {SyncBadge} from '@/entities/trip/ui/SyncBadge';
import {useRepositories} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {useRecord} from '@/shared/storage/useRecords';
import {Card} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {StatGrid} from '@/shared/ui/Stat';
import {Text} from '@/shared/ui/Text';

interface OverviewTabProps {
  trip: Trip;
  onEditNotes: () => void;
  /** A journey's parts, and what lies along the route. */
  children: ReactNode;
}

const SOURCE_LABELS: Record<Trip['source'], string> = {
  recorded: 'Recorded',
  health: 'From Apple Health',
  gpx: 'From a GPX file',
  combined: 'Journey',
};

/** The panel of the Map tab. It needs only the summary, so it shows before the route has loaded. */
export function OverviewTab({trip, onEditNotes, children}: OverviewTabProps): ReactElement {
  const {distanceM, movingTimeS, ascentM, countries} = trip.summary;
  const units = useUnits();
  const navigation = useAppNavigation();
  const journey = useRecord(useRepositories().trips, trip.parentJourneyId);
  const origin = [SOURCE_LABELS[trip.source], countries.map(getCountryName).join(', ')];

  return (
    <View className="gap-3">
      <Card>
        <StatGrid
          stats={[
            {label: 'Distance', measurement: measureDistance(distanceM, units)},
            {label: 'Moving', measurement: measureDuration(movingTimeS)},
            {label: 'Climb', measurement: measureElevation(ascentM, units)},
          ]}
        />
      </Card>
      <ListRow
        icon={NotebookPen}
        title={trip.notes ? 'Notes' : 'Add notes'}
        subtitle={trip.notes}
        onPress={onEditNotes}
      />
      {journey && (
        <ListRow
          icon={RouteIcon}
          title="Part of a journey"
          subtitle={journey.title}
          onPress={() => navigation.push('TripDetail', {tripId: journey.id})}
        />
      )}
      {children}
      <View className="flex-row items-center justify-between gap-3 px-1">
        <Text variant="small" color="foregroundMuted" className="shrink">
          {origin.filter(Boolean).join(' · ')}
        </Text>
        <SyncBadge tripId={trip.id} />
      </View>
    </View>
  );
}
