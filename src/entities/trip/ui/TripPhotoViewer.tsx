import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {TripView} from '@/domain/trips/tripView';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {ImageViewer} from '@/shared/ui/ImageViewer';
import {Text} from '@/shared/ui/Text';
import {describeMomentLocation} from './MomentList';

interface TripPhotoViewerProps {
  view: TripView;
  /** The photo to open at; null keeps the viewer closed. */
  momentId: string | null;
  onClose: () => void;
}

/** A trip's photos in full screen, with their captions. */
export function TripPhotoViewer({
  view,
  momentId,
  onClose,
}: TripPhotoViewerProps): ReactElement | null {
  const units = useUnits();
  const insets = useSafeAreaInsets();
  const photos = view.moments.filter(moment => moment.imageUri !== null);
  const initialIndex = photos.findIndex(photo => photo.id === momentId);

  function renderFooter(index: number): ReactElement | null {
    const photo = photos.at(index);
    if (!photo) {
      return null;
    }
    const details = [
      `${index + 1} of ${photos.length}`,
      describeMomentLocation(photo, view, units),
    ];
    return (
      <ThemeScope scheme="dark">
        <View className="gap-1 bg-black/70 px-5 pt-4" style={{paddingBottom: insets.bottom + 20}}>
          {photo.caption ? <Text variant="control">{photo.caption}</Text> : null}
          <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
        </View>
      </ThemeScope>
    );
  }

  return initialIndex === -1 ? null : (
    <ImageViewer
      uris={photos.flatMap(photo => photo.imageUri ?? [])}
      initialIndex={initialIndex}
      onClose={onClose}
      renderFooter={renderFooter}
    />
  );
}
