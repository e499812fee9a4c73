import {
  AdvancedMarker,
  APIProvider,
  Circle,
  Map as MapCanvas,
  Polyline,
  useMap,
  type AdvancedMarkerRef,
} from '@vis.gl/react-google-maps';
import {useImperativeHandle, useMemo, useState, type ReactElement} from 'react';
import type {LatLon} from '@/domain/geo/coordinates';
import type {MapPolyline, PlatformMapProps} from '@/shared/services/mapTypes';

interface GoogleMapProps extends PlatformMapProps {
  apiKey: string;
  /** Markers with custom content need a map id. */
  mapId: string;
}

const FILL = {position: 'absolute', inset: 0} as const;
const DASH_ICONS = [{icon: {path: 'M 0,-1 0,1', strokeOpacity: 1}, offset: '0', repeat: '12px'}];

function toLatLng({lat, lon}: LatLon): {lat: number; lng: number} {
  return {lat, lng: lon};
}

function RouteLine({line, zIndex}: {line: MapPolyline; zIndex: number}): ReactElement {
  const path = useMemo(() => line.points.map(toLatLng), [line.points]);
  return (
    <Polyline
      path={path}
      strokeColor={line.color}
      strokeWeight={line.width}
      strokeOpacity={line.isDashed ? 0 : 1}
      icons={line.isDashed ? DASH_ICONS : []}
      zIndex={zIndex}
      clickable={false}
    />
  );
}

function MapLayers({ref, markers, polylines, circles}: PlatformMapProps): ReactElement {
  const map = useMap();
  const [markerElements] = useState(() => new Map<string, AdvancedMarkerRef>());

  useImperativeHandle(ref, () => ({
    moveCamera: ({center, zoom}) => map?.moveCamera({center: toLatLng(center), zoom}),
    moveMarker(markerId, position) {
      const element = markerElements.get(markerId);
      if (element) {
        element.position = toLatLng(position);
      }
    },
    takeSnapshot: () => Promise.reject(new Error('The Maps JavaScript API has no snapshot')),
  }));

  return (
    <>
      {circles.map(({id, center, radiusM, color}) => (
        <Circle
          key={id}
          center={toLatLng(center)}
          radius={radiusM}
          strokeColor={color}
          strokeWeight={2}
          fillColor={color}
          fillOpacity={0.16}
          clickable={false}
        />
      ))}
      {polylines.map((line, index) => (
        <RouteLine key={line.id} line={line} zIndex={index} />
      ))}
      {markers.map(marker => (
        <AdvancedMarker
          key={marker.id}
          ref={element => {
            markerElements.set(marker.id, element);
            return () => void markerElements.delete(marker.id);
          }}
          position={toLatLng(marker)}
          title={marker.label}
          zIndex={marker.zIndex}
          anchorTop={marker.anchor === 'bottom' ? '-100%' : '-50%'}
          anchorLeft="-50%"
          onClick={marker.onPress}>
          {marker.content}
        </AdvancedMarker>
      ))}
    </>
  );
}

export function GoogleMap({apiKey, mapId, ...props}: GoogleMapProps): ReactElement {
  const {initialCamera, mapStyle, isInteractive, onCameraIdle, onGesture, onPress} = props;
  return (
    // Without authReferrerPolicy the script reports the page's full URL, share token included.
    <APIProvider apiKey={apiKey} authReferrerPolicy="origin">
      <MapCanvas
        mapId={mapId}
        style={FILL}
        defaultCenter={toLatLng(initialCamera.center)}
        defaultZoom={initialCamera.zoom}
        mapTypeId={mapStyle === 'satellite' ? 'hybrid' : 'roadmap'}
        colorScheme={mapStyle === 'dark' ? 'DARK' : 'LIGHT'}
        gestureHandling={isInteractive ? 'auto' : 'none'}
        isFractionalZoomEnabled
        disableDefaultUI
        zoomControl={isInteractive}
        clickableIcons={false}
        onDragstart={onGesture}
        onClick={({detail: {latLng}}) => latLng && onPress?.({lat: latLng.lat, lon: latLng.lng})}
        onIdle={({map}) => {
          const center = map.getCenter()!;
          onCameraIdle({center: {lat: center.lat(), lon: center.lng()}, zoom: map.getZoom()!});
        }}>
        <MapLayers {...props} />
      </MapCanvas>
    </APIProvider>
  );
}
