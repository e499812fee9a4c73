import MapPinned from 'lucide-react-native/icons/map-pinned';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {MomentView} from '@/domain/trips/tripView';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/sheet/Sheet';
import {useMomentActions} from '../model/useMomentActions';
import {CaptionSheet} from './CaptionSheet';

interface MomentMenuProps {
  tripId: string;
  /** The menu is open while this is not null. */
  moment: MomentView | null;
  onPlace: (moment: MomentView) => void;
  onClose: () => void;
}

const LABELS = {
  photo: {title: 'Photo', edit: 'Edit caption'},
  note: {title: 'Note', edit: 'Edit note'},
  place: {title: 'Place', edit: 'Rename place'},
};

export function MomentMenu({tripId, moment, onPlace, onClose}: MomentMenuProps): ReactElement {
  const {saveCaption, confirmDeletion} = useMomentActions(tripId);
  const [editedMoment, setEditedMoment] = useState<MomentView | null>(null);
  const closeAndRun = (action: (target: MomentView) => unknown) => (): void => {
    onClose();
    if (moment) {
      action(moment);
    }
  };
  const kind = (moment ?? editedMoment)?.kind ?? 'photo';

  return (
    <>
      <Sheet isOpen={moment !== null} title={LABELS[kind].title} onClose={onClose}>
        <View className="gap-2">
          <ListRow icon={Pencil} title={LABELS[kind].edit} onPress={closeAndRun(setEditedMoment)} />
          <ListRow
            icon={MapPinned}
            title={moment?.location ? 'Move on the map' : 'Place on the route'}
            onPress={closeAndRun(onPlace)}
          />
          <ListRow
            icon={Trash}
            title={`Delete ${kind}`}
            isDestructive
            onPress={closeAndRun(confirmDeletion)}
          />
        </View>
      </Sheet>
      <CaptionSheet
        isOpen={editedMoment !== null}
        title={LABELS[kind].edit}
        kind={kind}
        initialCaption={editedMoment?.caption}
        onSave={async caption => editedMoment !== null && saveCaption(editedMoment, caption)}
        onClose={() => setEditedMoment(null)}
      />
    </>
  );
}
