import {Marker, type Map as LibreMap} from 'maplibre-gl';
import {useEffect, useMemo, type MouseEvent, type ReactElement} from 'react';
import {createPortal} from 'react-dom';
import type {MapMarker} from '@/shared/services/mapTypes';

interface PreviewMarkerProps {
  map: LibreMap;
  marker: MapMarker;
  registry: Map<string, Marker>;
}

export function PreviewMarker({map, marker, registry}: PreviewMarkerProps): ReactElement {
  const {id, lat, lon, label, content, anchor = 'center', zIndex = 0, onPress} = marker;
  const instance = useMemo(
    () => new Marker({element: document.createElement('div'), anchor}),
    [anchor],
  );

  useEffect(() => {
    instance.setLngLat([lon, lat]).getElement().style.zIndex = String(zIndex);
  }, [instance, lat, lon, zIndex]);

  useEffect(() => {
    registry.set(id, instance.addTo(map));
    return () => {
      registry.delete(id);
      instance.remove();
    };
  }, [id, instance, map, registry]);

  function handleClick(event: MouseEvent): void {
    event.stopPropagation();
    onPress?.();
  }

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      data-position={`${lat},${lon}`}
      onClick={handleClick}
      style={{display: 'flex'}}>
      {content}
    </div>,
    instance.getElement(),
  );
}
