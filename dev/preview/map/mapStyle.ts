import turfCircle from '@turf/circle';
import type {Feature} from 'geojson';
import {addProtocol, prewarm, setWorkerUrl, type StyleSpecification} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {unwrapLongitude} from '@/domain/geo/coordinates';
import type {MapCircle, MapPolyline, MapStyle} from '@/shared/services/mapTypes';
import {TILE_SIZE} from './drawGeneratedTerrain';
import {drawTile} from './drawTile';

setWorkerUrl(workerUrl);
// Keeps the worker loaded, so that maps also open after the browser goes offline.
prewarm();
addProtocol('preview', async ({url}) => {
  const [mapStyle, zoom, x, y] = url.replace('preview://', '').split('/');
  return {data: drawTile({zoom: Number(zoom), x: Number(x), y: Number(y)}, mapStyle as MapStyle)};
});

function createLineFeature({points, color, width, isDashed = false}: MapPolyline): Feature {
  let lon = points[0]?.lon;
  const coordinates = points.map(point => [(lon = unwrapLongitude(point.lon, lon)), point.lat]);
  return {
    type: 'Feature',
    geometry: {type: 'LineString', coordinates},
    properties: {color, width, isDashed},
  };
}

function createCircleFeature({center, radiusM, color}: MapCircle): Feature {
  return turfCircle([center.lon, center.lat], radiusM, {
    units: 'meters',
    properties: {color, width: 2},
  });
}

export function createMapStyle(
  mapStyle: MapStyle,
  polylines: readonly MapPolyline[],
  circles: readonly MapCircle[],
): StyleSpecification {
  const features = [...circles.map(createCircleFeature), ...polylines.map(createLineFeature)];
  return {
    version: 8,
    sources: {
      [mapStyle]: {
        type: 'raster',
        tiles: [`preview://${mapStyle}/{z}/{x}/{y}`],
        tileSize: TILE_SIZE,
      },
      shapes: {type: 'geojson', data: {type: 'FeatureCollection', features}},
    },
    layers: [
      {id: 'tiles', type: 'raster', source: mapStyle, paint: {'raster-fade-duration': 0}},
      {
        id: 'areas',
        type: 'fill',
        source: 'shapes',
        filter: ['==', ['geometry-type'], 'Polygon'],
        paint: {'fill-color': ['get', 'color'], 'fill-opacity': 0.16},
      },
      {
        id: 'lines',
        type: 'line',
        source: 'shapes',
        layout: {'line-cap': 'round', 'line-join': 'round'},
        paint: {
          'line-color': ['get', 'color'],
          'line-width': ['get', 'width'],
          'line-dasharray': [
            'case',
            ['==', ['get', 'isDashed'], true],
            ['literal', [1, 2]],
            ['literal', [1, 0]],
          ],
        },
      },
    ],
  };
}
