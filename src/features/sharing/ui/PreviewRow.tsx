import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useMemo, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {Units} from '@/domain/format/measurements';
import {encodePreviewRoute} from '@/domain/track/previewRoute';
import type {TripView} from '@/domain/trips/tripView';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useRedactedTripView} from '@/entities/trip/model/useRedactedTripView';
import {RouteThumbnail} from '@/entities/trip/ui/RouteThumbnail';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {describeMissingRoute} from '../model/describeMissingRoute';

function describeContents(view: TripView, units: Units): string {
  return view.route.segments.length === 0
    ? describeMissingRoute(view.stats.distanceM, units)
    : 'The route, stats, notes, moments and charges, exactly as they are shown.';
}

export function PreviewRow({tripId}: {tripId: string}): ReactElement {
  const navigation = useAppNavigation();
  const units = useUnits();
  const {view, error} = useRedactedTripView(tripId);
  const segments = view?.route.segments;
  const previewRoute = useMemo(() => encodePreviewRoute(segments ?? []), [segments]);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SharingPreview', {tripId})}
      className="flex-row items-center gap-3 active:opacity-70">
      <RouteThumbnail previewRoute={previewRoute} size={68} />
      <View className="flex-1">
        <Text variant="rowTitle">See what others see</Text>
        <Text variant="caption">
          {view ? describeContents(view, units) : (error ?? 'Preparing the preview…')}
        </Text>
      </View>
      <Icon as={ChevronRight} color="foregroundMuted" />
    </Pressable>
  );
}
