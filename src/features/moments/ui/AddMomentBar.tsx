import {clsx} from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {PhotoSource} from '@/entities/moment/model/addPhotos';
import type {PhotoProgress} from '@/entities/moment/model/useAddPhotos';
import {CARD_CLASSES} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {TaskProgress} from '@/shared/ui/TaskProgress';
import {Text} from '@/shared/ui/Text';

interface AddMomentBarProps {
  progress: PhotoProgress | null;
  onAddPhotos: (source: PhotoSource) => void;
  onAddNote: () => void;
  onAddPlace: () => void;
}

export function AddMomentBar(props: AddMomentBarProps): ReactElement {
  const {progress, onAddPhotos, onAddNote, onAddPlace} = props;
  if (progress) {
    const {doneCount, totalCount, cancel} = progress;
    const label = `Adding photo ${Math.min(doneCount + 1, totalCount)} of ${totalCount}`;
    return <TaskProgress label={label} fraction={doneCount / totalCount} onCancel={cancel} />;
  }
  const buttons = [
    {icon: Images, text: 'Photos', label: 'Add photos', onPress: () => onAddPhotos('library')},
    {icon: Camera, text: 'Camera', label: 'Open the camera', onPress: () => onAddPhotos('camera')},
    {icon: StickyNote, text: 'Note', label: 'Add a note', onPress: () => onAddNote()},
    {icon: MapPin, text: 'Place', label: 'Add a place', onPress: () => onAddPlace()},
  ];
  return (
    <View className={clsx(CARD_CLASSES, 'flex-row px-1')}>
      {buttons.map(({icon, text, label, onPress}) => (
        <Pressable
          key={text}
          role="button"
          aria-label={label}
          onPress={onPress}
          className="flex-1 items-center gap-1 py-3 active:opacity-60">
          <Icon as={icon} size={22} color="primaryAction" />
          <Text variant="captionMedium" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {text}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
