import BookX from 'lucide-react-native/icons/book-x';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {isJourney} from '@/domain/journeys/journey';
import type {Trip} from '@/domain/trips/trip';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {useTrip} from '@/entities/trip/model/useTrips';
import {useTripView} from '@/entities/trip/model/useTripView';
import {TripPhotoViewer} from '@/entities/trip/ui/TripPhotoViewer';
import {TripStatsPanel} from '@/entities/trip/ui/TripStatsPanel';
import {useAppNavigation, useOpenTab} from '@/shared/navigation/useAppNavigation';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ErrorState} from '@/shared/ui/ErrorState';
import {IconButton} from '@/shared/ui/IconButton';
import {MapPanelLayout} from '@/shared/ui/map/MapPanelLayout';
import {Screen} from '@/shared/ui/Screen';
import {SkeletonList} from '@/shared/ui/SkeletonList';
import {Tabs} from '@/shared/ui/Tabs';
import {useScrubMarker} from '../model/useScrubMarker';
import {useTripActions} from '../model/useTripActions';
import {Itinerary} from './Itinerary';
import {JourneyParts} from './JourneyParts';
import {OverviewTab} from './OverviewTab';
import {TripHeading} from './TripHeading';
import {TripMap} from './TripMap';
import {TripSheets, type TripSheetName} from './TripSheets';

interface TripDetailProps {
  tripId: string;
  energyTab: ReactNode;
  sharingTab: ReactNode;
  renderMomentsTab: (view: TripView, openPhoto: (moment: MomentView) => void) => ReactNode;
  renderTrackActions: (closeMenu: () => void) => ReactNode;
}

const TAB_NAMES = ['Map', 'Stats', 'Moments', 'EV', 'Sharing'] as const;
type TabName = (typeof TAB_NAMES)[number];
const TABS = TAB_NAMES.map(name => ({value: name, label: name}));

function TripContent(props: TripDetailProps & {trip: Trip; parts: Trip[]}): ReactElement {
  const {tripId, trip, parts} = props;
  const source = {kind: 'own', tripId} as const;
  const {view, error, retry} = useTripView(source);
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const units = useUnits();
  const actions = useTripActions(trip, parts);
  const {mapRef, scrubMarker, moveScrubMarker} = useScrubMarker();
  const [tab, setTab] = useState<TabName>('Map');
  const [openSheet, setOpenSheet] = useState<TripSheetName | null>(null);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openEnergyTab = useCallback(() => setTab('EV'), []);
  const openMoment = useCallback(
    ({id, imageUri}: MomentView) => (imageUri ? setOpenPhotoId(id) : setTab('Moments')),
    [],
  );

  const missingRoute = error ? (
    <ErrorState title="No route to show" message={error} onRetry={retry} />
  ) : (
    <SkeletonList label="Loading the route" rowCount={2} />
  );
  const tabContents: Record<TabName, ReactNode> = {
    Map: (
      <OverviewTab trip={trip} onEditNotes={() => setOpenSheet('edit')}>
        {isJourney(trip) && (
          <JourneyParts
            parts={parts}
            onAddPart={() => setOpenSheet('add-part')}
            onRemovePart={actions.removePart}
          />
        )}
        {view ? <Itinerary view={view} /> : missingRoute}
      </OverviewTab>
    ),
    Stats: view ? (
      <TripStatsPanel view={view} units={units} onScrub={moveScrubMarker} />
    ) : (
      missingRoute
    ),
    Moments: view ? props.renderMomentsTab(view, openMoment) : missingRoute,
    EV: props.energyTab,
    Sharing: props.sharingTab,
  };

  return (
    <>
      <MapPanelLayout
        panelFraction={tab === 'Map' ? 0.5 : 0.68}
        map={
          <TripMap
            view={view}
            bounds={trip.summary.bounds}
            mapRef={mapRef}
            scrubMarker={scrubMarker}
            onPressMoment={openMoment}
            onPressChargeStop={openEnergyTab}
          />
        }
        actions={
          <>
            <IconButton
              isFloating
              icon={Play}
              label="Replay"
              onPress={() => navigation.navigate('Replay', {source})}
            />
            <IconButton
              isFloating
              icon={Clapperboard}
              label="Make a video"
              onPress={() => navigation.navigate('VideoMaker', {tripId})}
            />
            <IconButton
              isFloating
              icon={Ellipsis}
              label="More actions"
              onPress={() => setOpenSheet('menu')}
            />
          </>
        }>
        <View className="px-5 pb-1">
          <TripHeading trip={trip} />
        </View>
        <View className="px-3">
          <Tabs tabs={TABS} value={tab} onChange={setTab} />
        </View>
        <ScrollView key={tab} tabIndex={0} keyboardShouldPersistTaps="handled">
          <View className="px-4 pt-3.5" style={{paddingBottom: insets.bottom + 16}}>
            {tabContents[tab]}
          </View>
        </ScrollView>
      </MapPanelLayout>
      <TripSheets
        trip={trip}
        actions={actions}
        openSheet={openSheet}
        onChangeSheet={setOpenSheet}
        trackActions={props.renderTrackActions(() => setOpenSheet(null))}
      />
      {view && (
        <TripPhotoViewer view={view} momentId={openPhotoId} onClose={() => setOpenPhotoId(null)} />
      )}
    </>
  );
}

export function TripDetail(props: TripDetailProps): ReactElement {
  const {trip, parts} = useTrip(props.tripId);
  const openTab = useOpenTab();
  return trip ? (
    <TripContent {...props} trip={trip} parts={parts} />
  ) : (
    <Screen title="Trip">
      <EmptyState
        icon={BookX}
        title="This trip is gone"
        message="It was deleted, or it belongs to another account."
        action={{label: 'Open your journal', onPress: () => openTab('Journal')}}
      />
    </Screen>
  );
}
