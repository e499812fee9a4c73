import {useQuery} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement} from 'react';
import type {SharedTrip} from '@/domain/sharing/sharedTrip';
import {describeApiError} from '@/shared/api/apiClient';
import {Button} from '@/shared/ui/Button';
import {ErrorState} from '@/shared/ui/ErrorState';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {TripArticle} from '../trip/TripArticle';

interface OwnTripProps {
  api: AxiosInstance;
  userId: string;
  tripId: string;
  onBack: () => void;
}

export function OwnTrip({api, userId, tripId, onBack}: OwnTripProps): ReactElement {
  const {data, error, refetch} = useQuery({
    queryKey: ['own-trip', userId, tripId],
    queryFn: async () =>
      (await api.get<SharedTrip>(`/my/trips/${encodeURIComponent(tripId)}`)).data,
    // The response's photo URLs expire.
    gcTime: 0,
  });
  const backButton = (
    <Button
      icon={ChevronLeft}
      label="All trips"
      variant="plain"
      size="small"
      className="-my-2 -ml-4 self-start"
      onPress={onBack}
    />
  );

  if (data) {
    return <TripArticle key={tripId} trip={data} leading={backButton} />;
  }
  return (
    <div className="mx-auto flex w-full max-w-2xl grow flex-col gap-4 p-4">
      {backButton}
      {error ? (
        <ErrorState
          title="We couldn't open this trip"
          message={describeApiError(error, {'not-found': "It isn't among your synced trips."})}
          onRetry={refetch}
        />
      ) : (
        <SkeletonList label="Loading the trip" />
      )}
    </div>
  );
}
