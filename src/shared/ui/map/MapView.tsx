import type {ReactElement} from 'react';
import {useServices} from '@/shared/container/useAppContainer';
import {MapSurface, type MapViewProps} from './MapSurface';

/** The app's map. It fills its parent. */
export function MapView(props: MapViewProps): ReactElement {
  return <MapSurface {...props} implementation={useServices().components.MapView} />;
}
