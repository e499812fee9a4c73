import {useEffect, useState, type ReactElement, type Ref} from 'react';
import {View} from 'react-native';
import {Marker, type MapMarker as NativeMarker} from 'react-native-maps';
import type {MapMarker} from '@/shared/services/mapTypes';

const ANCHORS = {center: {x: 0.5, y: 0.5}, bottom: {x: 0.5, y: 1}};
// Long enough for the content's layout and for a local photo to load.
const REDRAW_DURATION_MS = 800;

export function GoogleMapMarker({
  marker,
  ref,
}: {
  marker: MapMarker;
  ref: Ref<NativeMarker>;
}): ReactElement {
  const {id, lat, lon, label, content, contentKey, anchor = 'center', zIndex, onPress} = marker;
  // A marker that tracks view changes is redrawn on every frame.
  const [drawnKey, setDrawnKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(contentKey), REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      ref={ref}
      identifier={id}
      accessibilityLabel={label}
      coordinate={{latitude: lat, longitude: lon}}
      anchor={ANCHORS[anchor]}
      zIndex={zIndex}
      tracksViewChanges={drawnKey !== contentKey}
      stopPropagation
      onPress={() => onPress?.()}>
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}
