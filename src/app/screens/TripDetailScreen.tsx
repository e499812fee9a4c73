import type {ReactElement} from 'react';
import {EnergyTab} from '@/features/energy/ui/EnergyTab';
import {MomentsTab} from '@/features/moments/ui/MomentsTab';
import {SharingTab} from '@/features/sharing/ui/SharingTab';
import {TripDetail} from '@/features/trip-detail/ui/TripDetail';
import {TrackActions} from '@/features/trip-track/ui/TrackActions';
import type {ScreenProps} from '@/shared/navigation/routes';

export function TripDetailScreen({route}: ScreenProps<'TripDetail'>): ReactElement {
  const {tripId} = route.params;
  return (
    <TripDetail
      key={tripId}
      tripId={tripId}
      energyTab={<EnergyTab tripId={tripId} />}
      sharingTab={<SharingTab tripId={tripId} />}
      renderMomentsTab={(view, openPhoto) => <MomentsTab view={view} onPressPhoto={openPhoto} />}
      renderTrackActions={closeMenu => <TrackActions tripId={tripId} onDone={closeMenu} />}
    />
  );
}
