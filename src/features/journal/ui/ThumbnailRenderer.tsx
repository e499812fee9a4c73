import {useIsFocused} from '@react-navigation/native';
import pTimeout from 'p-timeout';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {fitPaddedCamera} from '@/domain/geo/mercator';
import {useAppContainer, useIsForeground, useIsOnline} from '@/shared/container/useAppContainer';
import {MAP_ATTRIBUTION_HEIGHT, type MapHandle} from '@/shared/services/mapTypes';
import {MapView} from '@/shared/ui/map/MapView';
import {getThumbnailStore, type ThumbnailRequest} from '../model/thumbnailStore';

const MAP_SIZE = {width: 168, height: 168};
// The route must not cover the map's logo.
const ROUTE_PADDING = {top: 18, right: 22, bottom: MAP_ATTRIBUTION_HEIGHT + 4, left: 22};
const SNAPSHOT_TIMEOUT_MS = 20_000;

function ThumbnailMap({request}: {request: ThumbnailRequest}): ReactElement {
  const {saveThumbnail, skipThumbnail} = getThumbnailStore(useAppContainer());
  const mapRef = useRef<MapHandle>(null);
  const [isMapReady, setIsMapReady] = useState(false);

  useEffect(() => {
    if (!isMapReady || !mapRef.current) {
      return undefined;
    }
    let isMounted = true;
    const snapshot = pTimeout(mapRef.current.takeSnapshot(), {milliseconds: SNAPSHOT_TIMEOUT_MS});
    snapshot
      .then(image => saveThumbnail(request, image))
      .catch(() => isMounted && skipThumbnail(request));
    return () => {
      isMounted = false;
      snapshot.clear();
    };
  }, [isMapReady, request, saveThumbnail, skipThumbnail]);

  return (
    <View
      testID="thumbnail-renderer"
      aria-hidden
      className="absolute"
      style={[MAP_SIZE, {pointerEvents: 'none'}]}>
      <MapView
        mapRef={mapRef}
        initialCamera={fitPaddedCamera(request.bounds, MAP_SIZE, ROUTE_PADDING)}
        isInteractive={false}
        onViewportChange={() => setIsMapReady(true)}
      />
    </View>
  );
}

/** Draws missing thumbnails one at a time. A map must be on screen to draw, so cover this view. */
export function ThumbnailRenderer(): ReactElement | null {
  const request = useStore(getThumbnailStore(useAppContainer()).store, ({queue}) => queue.at(0));
  const canDraw = [useIsOnline(), useIsForeground(), useIsFocused()].every(Boolean);
  return request && canDraw ? <ThumbnailMap key={request.path} request={request} /> : null;
}
