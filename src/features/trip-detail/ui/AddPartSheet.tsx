import RouteIcon from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {planCombination} from '@/domain/journeys/combineTrips';
import {isJourney} from '@/domain/journeys/journey';
import type {Trip} from '@/domain/trips/trip';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {describeRefusal, useExtendJourney} from '@/entities/trip/model/useExtendJourney';
import {useTrips} from '@/entities/trip/model/useTrips';
import {TripCard} from '@/entities/trip/ui/TripCard';
import {Banner} from '@/shared/ui/Banner';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {Text} from '@/shared/ui/Text';

interface AddPartSheetProps {
  journey: Trip;
  isOpen: boolean;
  onClose: () => void;
}

const MAX_CANDIDATE_COUNT = 20;

function CandidateList({journey, onClose}: Omit<AddPartSheetProps, 'isOpen'>): ReactElement {
  const trips = useTrips();
  const units = useUnits();
  const extendJourney = useExtendJourney();
  const [refusal, setRefusal] = useState<{tripId: string; message: string} | null>(null);
  const getTimeApartMs = ({summary}: Trip): number =>
    Math.max(journey.summary.startAt - summary.endAt, summary.startAt - journey.summary.endAt);
  const candidates = trips
    .filter(trip => !isJourney(trip) && trip.parentJourneyId === null)
    .sort((a, b) => getTimeApartMs(a) - getTimeApartMs(b));

  async function addPart(trip: Trip): Promise<void> {
    const plan = planCombination([journey, trip], trips);
    if (plan.kind === 'overlap') {
      setRefusal({tripId: trip.id, message: describeRefusal(plan)});
    } else if (await extendJourney(journey, [trip])) {
      onClose();
    }
  }

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon={RouteIcon}
        title="No other trips"
        message="Record or import a trip, then add it here."
      />
    );
  }
  return (
    <View className="gap-2.5">
      {candidates.slice(0, MAX_CANDIDATE_COUNT).map(trip => (
        <View key={trip.id} className="gap-2">
          <TripCard trip={trip} units={units} onPress={() => void addPart(trip)} />
          {refusal?.tripId === trip.id && (
            <Banner
              icon={TriangleAlert}
              title="This trip can't be added"
              message={refusal.message}
            />
          )}
        </View>
      ))}
      {candidates.length > MAX_CANDIDATE_COUNT && (
        <Text variant="caption">
          These trips are the closest in time. To add another, select it and this journey in your
          journal.
        </Text>
      )}
    </View>
  );
}

export function AddPartSheet({isOpen, ...props}: AddPartSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Add a trip" onClose={props.onClose}>
      <CandidateList {...props} />
    </Sheet>
  );
}
