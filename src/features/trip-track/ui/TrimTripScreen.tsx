import type {ReactElement} from 'react';
import {useTrip} from '@/entities/trip/model/useTrips';
import {useTripView} from '@/entities/trip/model/useTripView';
import type {ScreenProps} from '@/shared/navigation/routes';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {TrimEditor} from './TrimEditor';

export function TrimTripScreen({route: {params}}: ScreenProps<'TrimTrip'>): ReactElement {
  const {trip} = useTrip(params.tripId);
  const {view, error, retry} = useTripView({kind: 'own', tripId: params.tripId});
  if (trip && view) {
    return <TrimEditor trip={trip} route={view.route} />;
  }
  return (
    <Screen title="Trim trip">
      {error ? (
        <ErrorState title="We couldn't load the route" message={error} onRetry={retry} />
      ) : (
        <SkeletonList label="Loading the route" rowCount={3} />
      )}
    </Screen>
  );
}
