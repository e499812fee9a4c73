import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {TripView} from '@/domain/trips/tripView';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useTripView} from '@/entities/trip/model/useTripView';
import {buildRoutePolylines} from '@/entities/trip/ui/buildRoutePolylines';
import {buildTripMarkers} from '@/entities/trip/ui/buildTripMarkers';
import {describeMomentLocation} from '@/entities/trip/ui/MomentList';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Button} from '@/shared/ui/Button';
import {ErrorState} from '@/shared/ui/ErrorState';
import {Header} from '@/shared/ui/Header';
import {PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {MapView} from '@/shared/ui/map/MapView';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {Slider} from '@/shared/ui/Slider';
import {Text} from '@/shared/ui/Text';
import {useMomentPlacement} from '../model/useMomentPlacement';
import {CaptionSheet} from './CaptionSheet';

const SLIDER_STEP_COUNT = 200;
const FIT_PADDING = {top: 48, right: 48, bottom: 48 + PANEL_OVERLAP, left: 48};

function PlacementEditor({view, momentId}: {view: TripView; momentId?: string}): ReactElement {
  const placement = useMomentPlacement(view, momentId);
  const {preview, lengthM} = placement;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const locationText = describeMomentLocation(preview, view, useUnits()) ?? '';
  const [isNaming, setIsNaming] = useState(false);
  const polylines = useMemo(() => buildRoutePolylines(view.route, palette), [view.route, palette]);
  const markers = useMemo(
    () => buildTripMarkers({...view, moments: [preview], chargeStops: []}),
    [view, preview],
  );
  const stepM = Math.max(1, lengthM) / SLIDER_STEP_COUNT;

  async function closeWhenSaved(write: Promise<boolean>): Promise<boolean> {
    const isSaved = await write;
    if (isSaved) {
      navigation.goBack();
    }
    return isSaved;
  }

  return (
    <>
      <View className="flex-1" style={{marginBottom: -PANEL_OVERLAP}}>
        <MapView
          fittedBounds={view.bounds}
          fitPadding={FIT_PADDING}
          polylines={polylines}
          markers={markers}
          onPress={placement.moveToPosition}
        />
      </View>
      <View
        className="gap-2 rounded-t-sheet bg-card px-5 pt-5"
        style={{paddingBottom: insets.bottom + 16}}>
        <View>
          <Text variant="subheader">{locationText}</Text>
          <Text variant="caption">Tap the map, or slide along the route.</Text>
        </View>
        <Slider
          label="Position along the route"
          value={Math.round((preview.location?.distanceM ?? 0) / stepM)}
          valueText={locationText}
          min={0}
          max={SLIDER_STEP_COUNT}
          step={1}
          onChange={stepIndex => placement.moveToDistance(stepIndex * stepM)}
        />
        {momentId ? (
          <Button
            label="Place it here"
            onPress={() => void closeWhenSaved(placement.savePlacement())}
          />
        ) : (
          <Button label="Name this place" onPress={() => setIsNaming(true)} />
        )}
      </View>
      <CaptionSheet
        isOpen={isNaming}
        title="New place"
        kind="place"
        onSave={name => closeWhenSaved(placement.saveNewPlace(name))}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}

export function PlaceMomentScreen({route}: ScreenProps<'PlaceMoment'>): ReactElement {
  const {tripId, momentId} = route.params;
  const {view, error, isLoading, retry} = useTripView({kind: 'own', tripId});
  return (
    <View className="flex-1 bg-background">
      <Header title={momentId ? 'Choose the spot' : 'Add a place'} />
      {view && <PlacementEditor view={view} momentId={momentId} />}
      {error && <ErrorState title="No route to show" message={error} onRetry={retry} />}
      {isLoading && (
        <View className="p-4">
          <SkeletonList label="Loading the route" rowCount={2} />
        </View>
      )}
    </View>
  );
}
