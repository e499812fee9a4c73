import {useQuery} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';
import BookOpen from 'lucide-react-native/icons/book-open';
import {useState, type ReactElement} from 'react';
import {formatCount} from '@/domain/format/measurements';
import {isJourney} from '@/domain/journeys/journey';
import type {Trip} from '@/domain/trips/trip';
import {TripCard} from '@/entities/trip/ui/TripCard';
import {describeApiError} from '@/shared/api/apiClient';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {Text} from '@/shared/ui/Text';
import {UnitsPicker} from '../page/UnitsPicker';
import {useViewer} from '../page/ViewerProvider';

interface OwnTripListProps {
  api: AxiosInstance;
  userId: string;
  onOpen: (tripId: string) => void;
}

const PAGE_SIZE = 60;

export function OwnTripList({api, userId, onOpen}: OwnTripListProps): ReactElement {
  const {units} = useViewer();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const {
    data: trips,
    error,
    refetch,
  } = useQuery({
    queryKey: ['own-trips', userId],
    queryFn: async () => (await api.get<{trips: Trip[]}>('/my/trips')).data.trips,
  });

  if (error) {
    const message = describeApiError(error);
    return <ErrorState title="We couldn't load your trips" message={message} onRetry={refetch} />;
  }
  if (trips?.length === 0) {
    return (
      <EmptyState
        icon={BookOpen}
        title="No synced trips yet"
        message="Sign in to the Wayvolt app with this account, and your trips will appear here."
        action={{label: 'Check again', onPress: refetch}}
      />
    );
  }
  return (
    <div className="mx-auto flex w-full max-w-6xl flex-col gap-4 p-4 lg:py-8">
      <div className="flex items-center justify-between gap-3">
        <div className="flex flex-col">
          <Text variant="title" role="heading">
            Your trips
          </Text>
          {trips && <Text variant="caption">{`${formatCount(trips.length, 'trip')} synced`}</Text>}
        </div>
        <UnitsPicker />
      </div>
      {!trips && <SkeletonList label="Loading your trips" />}
      <div className="grid grid-cols-1 gap-3 md:grid-cols-2 xl:grid-cols-3">
        {trips?.slice(0, visibleCount).map(trip => (
          <TripCard
            key={trip.id}
            trip={trip}
            units={units}
            journeyLabel={isJourney(trip) ? 'Journey' : undefined}
            onPress={() => onOpen(trip.id)}
          />
        ))}
      </div>
      {trips && trips.length > visibleCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </div>
  );
}
