import type {ReactElement} from 'react';
import {AlertButton} from '@/features/alerts/ui/AlertButton';
import {StationAlertCard} from '@/features/alerts/ui/StationAlertCard';
import {StationDetail} from '@/features/station-detail/ui/StationDetail';
import type {ScreenProps} from '@/shared/navigation/routes';

export function StationDetailScreen({route}: ScreenProps<'StationDetail'>): ReactElement {
  const {stationId} = route.params;
  return (
    <StationDetail
      key={stationId}
      stationId={stationId}
      renderAlertButton={station => <AlertButton station={station} className="grow" />}
      renderAlertCard={station => <StationAlertCard station={station} />}
    />
  );
}
