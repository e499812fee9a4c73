import type {ReactElement} from 'react';
import type {MomentView} from '@/domain/trips/tripView';
import {describeMoment} from '@/entities/trip/ui/buildTripMarkers';

interface PhotoStripProps {
  moments: MomentView[];
  onPress: (moment: MomentView) => void;
}

const MAX_PHOTO_COUNT = 3;

/** The first few photos, so that a visitor sees them without scrolling past the stats. */
export function PhotoStrip({moments, onPress}: PhotoStripProps): ReactElement | null {
  const photos = moments.filter(moment => moment.imageUri !== null).slice(0, MAX_PHOTO_COUNT);
  if (photos.length === 0) {
    return null;
  }
  return (
    <div className="flex h-32 gap-1 overflow-hidden rounded-card">
      {photos.map(photo => (
        <button
          key={photo.id}
          type="button"
          onClick={() => onPress(photo)}
          className="min-w-0 flex-1 bg-cardMuted -outline-offset-4 active:opacity-80">
          <img
            src={photo.imageUri!}
            alt={describeMoment(photo)}
            className="size-full object-cover"
          />
        </button>
      ))}
    </div>
  );
}
