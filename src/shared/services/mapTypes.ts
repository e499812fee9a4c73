import type {ReactElement, Ref} from 'react';
import type {Bounds, LatLon} from '@/domain/geo/coordinates';
import type {Camera, Size} from '@/domain/geo/mercator';

export const MAP_STYLES = ['standard', 'satellite', 'dark'] as const;
export type MapStyle = (typeof MAP_STYLES)[number];

export interface MapMarker extends LatLon {
  id: string;
  /** The accessibility label. */
  label: string;
  content: ReactElement;
  /** The phone draws `content` to a bitmap once, and again only when this key changes. */
  contentKey: string;
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  onPress?: () => void;
}

export interface MapPolyline {
  id: string;
  points: readonly LatLon[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapCircle {
  id: string;
  center: LatLon;
  radiusM: number;
  color: string;
}

export interface MapViewport extends Camera {
  bounds: Bounds;
}

/** The height, in points, of the strip along a snapshot's bottom that holds the provider's credit. */
export const MAP_ATTRIBUTION_HEIGHT = 40;

export interface MapSnapshot {
  jpegBase64: string;
  /** The area that the image really shows. */
  bounds: Bounds;
}

export interface StoredMapSnapshot extends Pick<MapSnapshot, 'bounds'> {
  uri: string;
}

export interface MapHandle {
  moveCamera(camera: Camera, durationMs: number): void;
  /** Moves a marker without a render, for animation. */
  moveMarker(markerId: string, position: LatLon): void;
  /** Waits for the tiles, then captures the map at the size of the view. */
  takeSnapshot(): Promise<MapSnapshot>;
}

/** What a map implementation receives. The camera is always relative to the whole view. */
export interface PlatformMapProps {
  ref: Ref<MapHandle>;
  size: Size;
  initialCamera: Camera;
  mapStyle: MapStyle;
  markers: readonly MapMarker[];
  /** Later polylines are drawn above earlier ones. */
  polylines: readonly MapPolyline[];
  circles: readonly MapCircle[];
  isInteractive: boolean;
  /** Called when the map is ready and whenever the camera comes to rest. */
  onCameraIdle: (camera: Camera) => void;
  /** Called when the user starts to move the map. */
  onGesture?: () => void;
  onPress?: (position: LatLon) => void;
}
