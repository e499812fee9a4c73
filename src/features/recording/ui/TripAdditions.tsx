import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {LatLon} from '@/domain/geo/coordinates';
import {ChargeStopSheet} from '@/entities/charge-stop/ui/ChargeStopSheet';
import type {PhotoSource} from '@/entities/moment/model/addPhotos';
import {useAddPhotos} from '@/entities/moment/model/useAddPhotos';
import {Button} from '@/shared/ui/Button';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/sheet/Sheet';

interface TripAdditionsProps {
  tripId: string;
  canCharge: boolean;
  position: LatLon | null;
}

/** Adds photos and charges to the running recording. */
export function TripAdditions({tripId, canCharge, position}: TripAdditionsProps): ReactElement {
  const {addPhotosFrom, progress} = useAddPhotos(tripId);
  const [openSheet, setOpenSheet] = useState<'photo' | 'charge' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function selectSource(source: PhotoSource): void {
    closeSheet();
    void addPhotosFrom(source);
  }

  return (
    <View className="flex-row gap-2.5">
      <Button
        label={progress ? `Cancel (${progress.doneCount}/${progress.totalCount})` : 'Add photo'}
        icon={Camera}
        variant="secondary"
        size="small"
        className="grow"
        onPress={progress?.cancel ?? (() => setOpenSheet('photo'))}
      />
      {canCharge && (
        <Button
          label="Log charge"
          icon={PlugZap}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => setOpenSheet('charge')}
        />
      )}
      <Sheet isOpen={openSheet === 'photo'} title="Add photo" onClose={closeSheet}>
        <View className="gap-2">
          <ListRow icon={Camera} title="Take a photo" onPress={() => selectSource('camera')} />
          <ListRow icon={Images} title="Choose photos" onPress={() => selectSource('library')} />
        </View>
      </Sheet>
      <ChargeStopSheet
        isOpen={openSheet === 'charge'}
        tripId={tripId}
        position={position}
        onClose={closeSheet}
      />
    </View>
  );
}
