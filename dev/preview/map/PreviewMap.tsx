import 'maplibre-gl/dist/maplibre-gl.css';
import {Map as LibreMap, type CameraOptions, type Marker} from 'maplibre-gl';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {computeVisibleBounds, type Camera} from '@/domain/geo/mercator';
import type {PlatformMapProps} from '@/shared/services/mapTypes';
import {createMapStyle} from './mapStyle';
import {PreviewMarker} from './PreviewMarker';

// MapLibre's world is 512 points wide at zoom 0, and Google's is 256.
function toCameraOptions({center, zoom}: Camera): CameraOptions {
  return {center: [center.lon, center.lat], zoom: zoom - 1};
}

function readCamera(map: LibreMap): Camera {
  const {lat, lng} = map.getCenter().wrap();
  return {center: {lat, lon: lng}, zoom: map.getZoom() + 1};
}

const SNAPSHOT_PIXEL_RATIO = 2.5;
const FILL = {position: 'absolute', inset: 0, isolation: 'isolate'} as const;
const LABEL = 'Preview map';
const LABEL_STYLE = {
  position: 'absolute',
  left: 8,
  bottom: 32,
  padding: '0 6px',
  borderRadius: 8,
  fontSize: 10,
  color: '#14232B',
  background: '#FFFFFF',
} as const;

/** Returns `source` as a base64 JPEG, labelled where Google's snapshot has its logo. */
function encodeWithLabel(source: HTMLCanvasElement): string {
  const {width, height} = source;
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  const context = canvas.getContext('2d')!;
  context.drawImage(source, 0, 0);
  context.setTransform(SNAPSHOT_PIXEL_RATIO, 0, 0, SNAPSHOT_PIXEL_RATIO, 0, height);
  context.font = '500 13px Roboto';
  context.fillStyle = '#808A91';
  context.fillText(LABEL, 14, -15);
  return canvas.toDataURL('image/jpeg', 0.9).split(',')[1];
}

/** An offline map with real coasts, lakes, borders and towns, and invented streets. */
export function PreviewMap(props: PlatformMapProps): ReactElement {
  const {ref, size, mapStyle, markers, polylines, circles} = props;
  const container = useRef<HTMLDivElement>(null);
  const latestProps = useRef(props);
  latestProps.current = props;
  const mapRef = useRef<LibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<LibreMap | null>(null);
  const [markerRegistry] = useState(() => new Map<string, Marker>());

  useLayoutEffect(() => {
    const initial = latestProps.current;
    const map = new LibreMap({
      ...toCameraOptions(initial.initialCamera),
      container: container.current!,
      style: createMapStyle(initial.mapStyle, [], []),
      interactive: initial.isInteractive,
      attributionControl: false,
      dragRotate: false,
      canvasContextAttributes: {preserveDrawingBuffer: true},
    });
    const reportCamera = (): void => latestProps.current.onCameraIdle(readCamera(map));
    map.once('style.load', () => {
      setLoadedMap(map);
      reportCamera();
    });
    map.on('moveend', reportCamera);
    map.on('movestart', event => event.originalEvent && latestProps.current.onGesture?.());
    map.on('click', ({lngLat, originalEvent}) => {
      if (originalEvent.target === map.getCanvas()) {
        latestProps.current.onPress?.({lat: lngLat.lat, lon: lngLat.wrap().lng});
      }
    });
    map.on('dataloading', () => container.current?.setAttribute('data-map-state', 'loading'));
    map.on('idle', () => container.current?.setAttribute('data-map-state', 'idle'));
    mapRef.current = map;
    return () => map.remove();
  }, []);

  useEffect(() => void loadedMap?.resize(), [loadedMap, size]);
  useEffect(() => {
    container.current?.setAttribute('data-map-state', 'loading');
    loadedMap?.setStyle(createMapStyle(mapStyle, polylines, circles)).triggerRepaint();
  }, [loadedMap, mapStyle, polylines, circles]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) =>
      mapRef.current?.easeTo({...toCameraOptions(camera), duration: durationMs}),
    moveMarker: (markerId, {lat, lon}) => markerRegistry.get(markerId)?.setLngLat([lon, lat]),
    async takeSnapshot() {
      const map = mapRef.current!;
      map.setPixelRatio(SNAPSHOT_PIXEL_RATIO);
      map.triggerRepaint();
      await map.once('idle');
      return {
        jpegBase64: encodeWithLabel(map.getCanvas()),
        bounds: computeVisibleBounds(readCamera(map), size),
      };
    },
  }));

  return (
    <>
      <div ref={container} style={FILL} />
      <span style={LABEL_STYLE}>{LABEL}</span>
      {loadedMap &&
        markers.map(marker => (
          <PreviewMarker
            key={marker.id}
            map={loadedMap}
            marker={marker}
            registry={markerRegistry}
          />
        ))}
    </>
  );
}
