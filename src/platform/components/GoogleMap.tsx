import {memo, useImperativeHandle, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import NativeMap, {
  Circle,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera as NativeCamera,
  type LatLng,
  type MapMarker as NativeMarker,
} from 'react-native-maps';
import {computeDistanceM, type LatLon} from '@/domain/geo/coordinates';
import {computeVisibleBounds, type Camera} from '@/domain/geo/mercator';
import type {MapPolyline, PlatformMapProps} from '@/shared/services/mapTypes';
import {GOOGLE_MAP_STYLES} from '@/shared/theme/googleMapStyles';
import {applyOpacity} from '@/shared/theme/palettes';
import {PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {GoogleMapMarker} from './GoogleMapMarker';

// Lifts Google's logo above a panel's corners. Equal top and bottom keep the centre in position.
const PANEL_PADDING = {top: PANEL_OVERLAP, bottom: PANEL_OVERLAP, left: 0, right: 0};
// Keeps the logo inside the rounded corners of a thumbnail.
const CORNER_PADDING = {top: 6, bottom: 6, left: 6, right: 6};
// Android reports loaded tiles only once, so later waits end by this timeout.
const TILE_TIMEOUT_MS = 3_000;
const DASH_PATTERN_PX = [6, 10];
const IOS_DASH_COUNT = 20;

function toLatLng({lat, lon}: LatLon): LatLng {
  return {latitude: lat, longitude: lon};
}

function toNativeCamera({center, zoom}: Camera): NativeCamera {
  return {center: toLatLng(center), zoom, heading: 0, pitch: 0};
}

/** iOS measures the pattern in metres along the line, and allocates an object for each dash. */
function computeDashPattern(points: readonly LatLon[]): number[] {
  if (Platform.OS !== 'ios') {
    return DASH_PATTERN_PX;
  }
  const lengthM = points
    .slice(1)
    .reduce((sumM, point, index) => sumM + computeDistanceM(points[index], point), 0);
  const dashLengthM = Math.max(1, lengthM / (2 * IOS_DASH_COUNT));
  return [dashLengthM, dashLengthM];
}

const RouteLine = memo(function RouteLine({
  points,
  color,
  width,
  isDashed,
  zIndex,
}: MapPolyline & {zIndex: number}): ReactElement {
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      lineDashPattern={isDashed ? computeDashPattern(points) : undefined}
    />
  );
});

export function GoogleMap(props: PlatformMapProps): ReactElement {
  const {
    ref,
    size,
    mapStyle,
    markers,
    polylines,
    circles,
    isInteractive,
    onCameraIdle,
    onGesture,
    onPress,
  } = props;
  const map = useRef<NativeMap>(null);
  const [initialCamera] = useState(() => toNativeCamera(props.initialCamera));
  const [nativeMarkers] = useState(() => new Map<string, NativeMarker | null>());
  const isReady = useRef(false);
  const cameraBeforeReady = useRef<Camera>(null);
  const hasLoadedTiles = useRef(false);
  const onTilesLoaded = useRef(() => {});

  async function readCamera(): Promise<Camera | null> {
    const camera = await map.current?.getCamera().catch(() => null);
    return camera
      ? {
          center: {lat: camera.center.latitude, lon: camera.center.longitude},
          zoom: camera.zoom ?? 0,
        }
      : null;
  }

  async function reportCamera(): Promise<void> {
    const camera = await readCamera();
    if (camera) {
      onCameraIdle(camera);
    }
  }

  function handleReady(): void {
    isReady.current = true;
    if (cameraBeforeReady.current) {
      map.current?.setCamera(toNativeCamera(cameraBeforeReady.current));
    }
    void reportCamera();
  }

  function handleTilesLoaded(): void {
    hasLoadedTiles.current = true;
    onTilesLoaded.current();
  }

  function waitForTiles(): Promise<void> {
    return new Promise(resolve => {
      onTilesLoaded.current = resolve;
      if (hasLoadedTiles.current) {
        setTimeout(resolve, TILE_TIMEOUT_MS);
      }
    });
  }

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      if (!isReady.current) {
        cameraBeforeReady.current = camera;
      } else if (durationMs > 0) {
        map.current?.animateCamera(toNativeCamera(camera), {duration: durationMs});
      } else {
        map.current?.setCamera(toNativeCamera(camera));
      }
    },
    moveMarker: (markerId, position) =>
      nativeMarkers.get(markerId)?.setCoordinates(toLatLng(position)),
    async takeSnapshot() {
      await waitForTiles();
      const camera = await readCamera();
      if (!camera || !map.current) {
        throw new Error('takeSnapshot requires a mounted map');
      }
      return {
        jpegBase64: await map.current.takeSnapshot({format: 'jpg', quality: 0.9, result: 'base64'}),
        bounds: computeVisibleBounds(camera, size),
      };
    },
  }));

  return (
    <NativeMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapType={mapStyle === 'satellite' ? 'hybrid' : 'standard'}
      customMapStyle={GOOGLE_MAP_STYLES[mapStyle]}
      userInterfaceStyle="light"
      mapPadding={isInteractive ? PANEL_PADDING : CORNER_PADDING}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onMapLoaded={handleTilesLoaded}
      onRegionChangeStart={(_region, {isGesture}) => isGesture && onGesture?.()}
      onRegionChangeComplete={reportCamera}
      onPress={({nativeEvent: {action, coordinate}}) => {
        if (action !== 'marker-press') {
          onPress?.({lat: coordinate.latitude, lon: coordinate.longitude});
        }
      }}>
      {circles.map(({id, center, radiusM, color}) => (
        <Circle
          key={id}
          center={toLatLng(center)}
          radius={radiusM}
          strokeColor={color}
          strokeWidth={2}
          fillColor={applyOpacity(color, 0.16)}
        />
      ))}
      {polylines.map((polyline, index) => (
        <RouteLine key={polyline.id} {...polyline} zIndex={index} />
      ))}
      {markers.map(marker => (
        <GoogleMapMarker
          key={marker.id}
          marker={marker}
          ref={nativeMarker => {
            nativeMarkers.set(marker.id, nativeMarker);
            return () => void nativeMarkers.delete(marker.id);
          }}
        />
      ))}
    </NativeMap>
  );
}
