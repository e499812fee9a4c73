import type {MapStyle} from '@/shared/services/mapTypes';
import {darkPalette, lightPalette, type Palette} from './palettes';

interface StyleRule {
  featureType?: string;
  elementType?: string;
  stylers: object[];
}

function createRules(palette: Palette): StyleRule[] {
  return [
    {elementType: 'geometry', stylers: [{color: palette.mapLand}]},
    {elementType: 'labels.text.fill', stylers: [{color: palette.foregroundMuted}]},
    {elementType: 'labels.text.stroke', stylers: [{color: palette.mapLand}]},
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{color: palette.foregroundMuted}],
    },
    {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
    {featureType: 'poi.park', elementType: 'geometry', stylers: [{color: palette.mapPark}]},
    {featureType: 'road', elementType: 'geometry', stylers: [{color: palette.mapStreet}]},
    {featureType: 'road.highway', elementType: 'geometry', stylers: [{color: palette.mapHighway}]},
    {featureType: 'water', elementType: 'geometry', stylers: [{color: palette.mapWater}]},
  ];
}

/** Google Maps styling in the app's colours, for the phone and the web viewer. */
export const GOOGLE_MAP_STYLES: Record<MapStyle, StyleRule[]> = {
  standard: createRules(lightPalette),
  dark: createRules(darkPalette),
  satellite: [],
};
