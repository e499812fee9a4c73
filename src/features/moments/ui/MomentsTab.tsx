import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {useAddPhotos} from '@/entities/moment/model/useAddPhotos';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {describeMoment} from '@/entities/trip/ui/buildTripMarkers';
import {MomentList} from '@/entities/trip/ui/MomentList';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {useMomentActions} from '../model/useMomentActions';
import {AddMomentBar} from './AddMomentBar';
import {CaptionSheet} from './CaptionSheet';
import {MomentMenu} from './MomentMenu';

interface MomentsTabProps {
  view: TripView;
  onPressPhoto: (moment: MomentView) => void;
}

function UnplacedNotice({onPlace}: {onPlace: () => void}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between border-t border-divider py-1 pl-4 pr-1">
      <Badge label="Unplaced" color="statusOccupied" />
      <Button label="Place on the route" variant="plain" size="small" onPress={onPlace} />
    </View>
  );
}

export function MomentsTab({view, onPressPhoto}: MomentsTabProps): ReactElement {
  const tripId = view.id;
  const units = useUnits();
  const navigation = useAppNavigation();
  const {addPhotosFrom, progress} = useAddPhotos(tripId);
  const {addNote} = useMomentActions(tripId);
  const [isAddingNote, setIsAddingNote] = useState(false);
  const [menuMoment, setMenuMoment] = useState<MomentView | null>(null);
  const openPlacement = ({id}: MomentView): void =>
    navigation.navigate('PlaceMoment', {tripId, momentId: id});

  return (
    <View className="gap-3">
      <AddMomentBar
        progress={progress}
        onAddPhotos={addPhotosFrom}
        onAddNote={() => setIsAddingNote(true)}
        onAddPlace={() => navigation.navigate('PlaceMoment', {tripId})}
      />
      {view.moments.length === 0 ? (
        <EmptyState
          icon={Camera}
          title="No moments yet"
          message="Add photos, and each finds its spot on the route by where or when you took it."
        />
      ) : (
        <MomentList
          view={view}
          units={units}
          onPressPhoto={onPressPhoto}
          renderAccessory={moment => (
            <IconButton
              icon={Ellipsis}
              label={`Options for ${describeMoment(moment)}`}
              color="foregroundMuted"
              onPress={() => setMenuMoment(moment)}
            />
          )}
          renderFooter={moment =>
            moment.kind === 'photo' &&
            !moment.location && <UnplacedNotice onPlace={() => openPlacement(moment)} />
          }
        />
      )}
      <CaptionSheet
        isOpen={isAddingNote}
        title="New note"
        kind="note"
        onSave={addNote}
        onClose={() => setIsAddingNote(false)}
      />
      <MomentMenu
        tripId={tripId}
        moment={menuMoment}
        onPlace={openPlacement}
        onClose={() => setMenuMoment(null)}
      />
    </View>
  );
}
