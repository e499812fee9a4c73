import {
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentType,
  type ReactElement,
  type RefObject,
} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Bounds} from '@/domain/geo/coordinates';
import {
  computeVisibleBounds,
  fitPaddedCamera,
  type Camera,
  type Padding,
  type Size,
} from '@/domain/geo/mercator';
import {useLayoutSize} from '@/shared/lib/useLayoutSize';
import type {MapHandle, MapViewport, PlatformMapProps} from '@/shared/services/mapTypes';
import {useScheme} from '@/shared/theme/ThemeScope';

type OptionalMapProps = Partial<Omit<PlatformMapProps, 'ref' | 'size' | 'onCameraIdle'>>;

export interface MapViewProps extends OptionalMapProps {
  mapRef?: RefObject<MapHandle | null>;
  /** The map shows these bounds, and fits them again when they or its size change. */
  fittedBounds?: Bounds | null;
  /** Space around `fittedBounds` that other views cover. */
  fitPadding?: Padding;
  onViewportChange?: (viewport: MapViewport, size: Size) => void;
}

const WORLD_CAMERA: Camera = {center: {lat: 50, lon: 10}, zoom: 3};
const DEFAULT_PADDING: Padding = {top: 40, right: 40, bottom: 40, left: 40};
const NO_LAYERS: never[] = [];
const FIT_DURATION_MS = 300;

/** Measures and frames a map implementation. It uses no store, so the web viewer shares it. */
export function MapSurface({
  implementation: PlatformMap,
  mapRef,
  fittedBounds,
  fitPadding = DEFAULT_PADDING,
  onViewportChange,
  initialCamera = WORLD_CAMERA,
  mapStyle,
  markers = NO_LAYERS,
  polylines = NO_LAYERS,
  circles = NO_LAYERS,
  isInteractive = true,
  ...callbacks
}: MapViewProps & {implementation: ComponentType<PlatformMapProps>}): ReactElement {
  const ownRef = useRef<MapHandle>(null);
  const ref = mapRef ?? ownRef;
  const themeStyle = useScheme() === 'dark' ? 'dark' : 'standard';
  const {size, onLayout} = useLayoutSize();
  const fittedCamera =
    size && fittedBounds ? fitPaddedCamera(fittedBounds, size, fitPadding) : null;

  const moveToFittedCamera = useEffectEvent(() => {
    if (fittedCamera) {
      ref.current?.moveCamera(fittedCamera, FIT_DURATION_MS);
    }
  });
  useEffect(() => {
    moveToFittedCamera();
  }, [fittedCamera?.center.lat, fittedCamera?.center.lon, fittedCamera?.zoom]);

  return (
    <View
      testID="map-surface"
      onLayout={onLayout}
      className="overflow-hidden bg-mapLand"
      style={StyleSheet.absoluteFill}>
      {size && (
        <PlatformMap
          {...callbacks}
          ref={ref}
          size={size}
          initialCamera={fittedCamera ?? initialCamera}
          mapStyle={mapStyle ?? themeStyle}
          markers={markers}
          polylines={polylines}
          circles={circles}
          isInteractive={isInteractive}
          onCameraIdle={camera =>
            onViewportChange?.({...camera, bounds: computeVisibleBounds(camera, size)}, size)
          }
        />
      )}
    </View>
  );
}
