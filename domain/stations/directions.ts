import type {LatLon} from '../geo/coordinates';

export const DIRECTIONS_APPS = ['Google Maps', 'Yandex Maps', '2GIS'] as const;
export type DirectionsApp = (typeof DIRECTIONS_APPS)[number];

export interface DirectionsUrls {
  appUrl: string;
  /** For when no installed app opens `appUrl`. */
  webUrl: string;
}

export function buildDirectionsUrls(
  app: DirectionsApp,
  {lat, lon}: LatLon,
  isAndroid: boolean,
): DirectionsUrls {
  switch (app) {
    case 'Google Maps':
      return {
        appUrl: isAndroid
          ? `google.navigation:q=${lat},${lon}`
          : `comgooglemaps://?daddr=${lat},${lon}&directionsmode=driving`,
        webUrl: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=driving`,
      };
    case 'Yandex Maps':
      return {
        appUrl: `yandexmaps://maps.yandex.ru/?rtext=~${lat},${lon}&rtt=auto`,
        webUrl: `https://yandex.ru/maps/?rtext=~${lat},${lon}&rtt=auto`,
      };
    case '2GIS':
      // 2GIS takes the longitude first.
      return {
        appUrl: `dgis://2gis.ru/routeSearch/rsType/car/to/${lon},${lat}`,
        webUrl: `https://2gis.ru/directions/tab/car/points/%7C${lon},${lat}`,
      };
  }
}
