import EyeOff from 'lucide-react-native/icons/eye-off';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getCountryName} from '@/domain/format/countries';
import {formatDateRange} from '@/domain/format/dates';
import {ACTIVITY_LABELS} from '@/domain/format/labels';
import type {RouteSample} from '@/domain/track/track';
import type {TripView} from '@/domain/trips/tripView';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {buildRoutePolylines} from '@/entities/trip/ui/buildRoutePolylines';
import {buildTripMarkers} from '@/entities/trip/ui/buildTripMarkers';
import {TripPhotoViewer} from '@/entities/trip/ui/TripPhotoViewer';
import {TripStatsPanel} from '@/entities/trip/ui/TripStatsPanel';
import {useMarkerZoom} from '@/entities/trip/ui/useMarkerZoom';
import type {MapMarker} from '@/shared/services/mapTypes';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Icon} from '@/shared/ui/Icon';
import {DotMarker} from '@/shared/ui/map/DotMarker';
import {MapPanelLayout, PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {MapView} from '@/shared/ui/map/MapView';
import {Tabs} from '@/shared/ui/Tabs';
import {Text} from '@/shared/ui/Text';
import {TripStory} from './TripStory';

interface ReadOnlyTripProps {
  /** The result of `redactTrip`. */
  view: TripView;
  hasHiddenEnds: boolean;
  /** Shown above the title: the owner, or a notice. */
  byline: ReactNode;
  /** Floating buttons above the map. */
  actions?: ReactNode;
}

const TABS = [
  {value: 'story', label: 'Story'},
  {value: 'stats', label: 'Stats'},
] as const;
const PANEL_FRACTION = 0.58;

function buildCursorMarker({lat, lon}: RouteSample): MapMarker {
  const content = <DotMarker color="routeLine" hasHalo />;
  return {
    id: 'cursor',
    label: 'Chart position',
    lat,
    lon,
    content,
    contentKey: 'cursor',
    zIndex: 9,
  };
}

function HiddenRouteNotice(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-2 px-8 pt-10">
      <Icon as={EyeOff} size={32} color="foregroundMuted" />
      <Text variant="rowTitle">The route is hidden</Text>
    </View>
  );
}

/** A trip as others see it. The owner's preview uses the same layout. */
export function ReadOnlyTrip({
  view,
  hasHiddenEnds,
  byline,
  actions,
}: ReadOnlyTripProps): ReactElement {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const units = useUnits();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('story');
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const [cursor, setCursor] = useState<RouteSample | null>(null);
  const {zoom, onViewportChange} = useMarkerZoom();
  const polylines = useMemo(() => buildRoutePolylines(view.route, palette), [view.route, palette]);
  const tripMarkers = useMemo(
    () =>
      buildTripMarkers(view, {
        zoom,
        onPressMoment: ({id, imageUri}) => (imageUri ? setOpenPhotoId(id) : setTab('story')),
      }),
    [view, zoom],
  );
  const markers = useMemo(
    () => (cursor ? [...tripMarkers, buildCursorMarker(cursor)] : tripMarkers),
    [tripMarkers, cursor],
  );
  const details = [ACTIVITY_LABELS[view.activity], formatDateRange(view)];
  const fitPadding = {top: insets.top + 72, right: 40, bottom: PANEL_OVERLAP + 28, left: 40};

  return (
    <MapPanelLayout
      panelFraction={PANEL_FRACTION}
      actions={actions}
      map={
        view.bounds ? (
          <MapView
            {...{markers, polylines, fitPadding, onViewportChange}}
            fittedBounds={view.bounds}
          />
        ) : (
          <HiddenRouteNotice />
        )
      }>
      <ScrollView tabIndex={0}>
        <View className="gap-3 px-4" style={{paddingBottom: insets.bottom + 16}}>
          {byline}
          <View className="gap-0.5">
            <Text variant="header" role="heading">
              {view.title}
            </Text>
            <Text variant="caption">
              {[...details, ...view.countries.map(getCountryName)].join(' · ')}
            </Text>
          </View>
          <Tabs tabs={TABS} value={tab} onChange={setTab} />
          {tab === 'story' ? (
            <TripStory view={view} onOpenPhoto={setOpenPhotoId} />
          ) : (
            <TripStatsPanel view={view} units={units} onScrub={setCursor} />
          )}
          {hasHiddenEnds && (
            <View className="flex-row items-center gap-2 px-1">
              <Icon as={EyeOff} size={16} color="foregroundMuted" />
              <Text variant="caption" className="flex-1">
                The start and finish are hidden. Totals cover the whole trip.
              </Text>
            </View>
          )}
        </View>
      </ScrollView>
      <TripPhotoViewer view={view} momentId={openPhotoId} onClose={() => setOpenPhotoId(null)} />
    </MapPanelLayout>
  );
}
