import Eye from 'lucide-react-native/icons/eye';
import type {ReactElement} from 'react';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useRedactedTripView} from '@/entities/trip/model/useRedactedTripView';
import {useRepositories} from '@/shared/container/useAppContainer';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useRecord} from '@/shared/storage/useRecords';
import {Banner} from '@/shared/ui/Banner';
import {describeMissingRoute} from '../model/describeMissingRoute';
import {ReadOnlyTrip} from './ReadOnlyTrip';
import {TripPlaceholderScreen} from './TripPlaceholderScreen';

export function SharingPreviewScreen({route}: ScreenProps<'SharingPreview'>): ReactElement {
  const {tripId} = route.params;
  const units = useUnits();
  const trip = useRecord(useRepositories().trips, tripId);
  const {view, error, retry} = useRedactedTripView(tripId);
  if (!view || !trip) {
    return <TripPlaceholderScreen title="Preview" error={error} onRetry={retry} />;
  }
  return (
    <ReadOnlyTrip
      view={view}
      hasHiddenEnds={trip.hideEnds}
      byline={
        <Banner
          icon={Eye}
          color="primaryAction"
          title={trip.visibility === 'private' ? 'What others would see' : 'What others see'}
          message={view.bounds ? undefined : describeMissingRoute(view.stats.distanceM, units)}
        />
      }
    />
  );
}
