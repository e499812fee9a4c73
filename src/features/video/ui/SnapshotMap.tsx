import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SNAPSHOT_VIEW_SIZE} from '@/domain/video/videoFormat';
import {MapView} from '@/shared/ui/map/MapView';
import type {MapCapture} from '../model/useMapBackground';

/** The map that snapshots are taken of. A hidden map loads no tiles, so the screen covers it. */
export function SnapshotMap({capture}: {capture: MapCapture}): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute" style={SNAPSHOT_VIEW_SIZE}>
      <MapView
        key={capture.id}
        mapRef={capture.mapRef}
        mapStyle={capture.mapStyle}
        initialCamera={capture.initialCamera}
        isInteractive={false}
        onViewportChange={capture.onReady}
      />
    </View>
  );
}
