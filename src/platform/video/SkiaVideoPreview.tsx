import {createPicture, SkiaPictureView} from '@shopify/react-native-skia';
import {useMemo, type ReactElement} from 'react';
import type {VideoPreviewProps} from '@/shared/services/videoServices';

export function SkiaVideoPreview({size, draw}: VideoPreviewProps): ReactElement {
  const picture = useMemo(() => createPicture(draw, size), [draw, size]);
  return <SkiaPictureView picture={picture} style={size} />;
}
