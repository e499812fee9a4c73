import {useState} from 'react';
import {getTripParts} from '@/domain/journeys/journey';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useToast} from '@/shared/ui/Toast';
import {addPhotos, type PhotoSource} from './addPhotos';
import {describePhotoOutcomes} from './describePhotoOutcomes';

export interface PhotoProgress {
  doneCount: number;
  totalCount: number;
  cancel: () => void;
}

interface PhotoAdder {
  /** Opens the camera or the library, adds the photos and reports the result in a toast. */
  addPhotosFrom: (source: PhotoSource) => Promise<void>;
  /** Null unless photos are being added. */
  progress: PhotoProgress | null;
}

/** `tripId` names a finished trip, a journey or the running recording. */
export function useAddPhotos(tripId: string): PhotoAdder {
  const container = useAppContainer();
  const {photos, permissions} = container.services;
  const {trips} = container.repositories;
  const showToast = useToast();
  const [progress, setProgress] = useState<PhotoProgress | null>(null);

  async function pickPhotos(source: PhotoSource): Promise<string[]> {
    if (source === 'library') {
      return photos.pickFromLibrary();
    }
    if ((await permissions.request('camera')) === 'granted') {
      return photos.takeWithCamera();
    }
    showToast({
      message: "We can't use your camera. Allow it in Settings to take photos.",
      action: {label: 'Open Settings', onPress: () => void permissions.openSettings()},
    });
    return [];
  }

  async function addPhotosFrom(source: PhotoSource): Promise<void> {
    const uris = await pickPhotos(source).catch(() => {
      showToast({message: `We couldn't open your ${source === 'camera' ? 'camera' : 'photos'}.`});
      return [];
    });
    const trip = trips.get(tripId);
    if (!trip || uris.length === 0) {
      return;
    }
    const controller = new AbortController();
    const onProgress = (doneCount: number): void =>
      setProgress({doneCount, totalCount: uris.length, cancel: () => controller.abort()});
    onProgress(0);
    const parts = getTripParts(trip, trips.list());
    const outcomes = await addPhotos(container, parts, uris, {
      source,
      signal: controller.signal,
      onProgress,
    });
    setProgress(null);
    showToast({message: describePhotoOutcomes(outcomes)});
  }

  return {addPhotosFrom, progress};
}
