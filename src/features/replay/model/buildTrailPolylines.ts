import {buildTrail, type TrailChunk} from '@/domain/replay/trail';
import type {RouteSample} from '@/domain/track/track';
import type {MapPolyline} from '@/shared/services/mapTypes';
import type {Palette} from '@/shared/theme/palettes';

const TRAVELLED_WIDTH = 5;
const UPCOMING_WIDTH = 3;

function buildPolyline(
  {index, points, isGap}: TrailChunk,
  color: string,
  width: number,
): MapPolyline {
  return {id: `chunk-${index}`, points, isDashed: isGap, color, width};
}

/** Returns the route in grey ahead of `position`, and in colour behind it. */
export function buildTrailPolylines(
  chunks: readonly TrailChunk[],
  position: RouteSample,
  palette: Palette,
): MapPolyline[] {
  const {passed, upcoming, partial} = buildTrail(chunks, position);
  // In reverse order each chunk keeps its index, and with it its native line, and colour covers grey.
  const polylines = [
    ...passed.map(chunk => buildPolyline(chunk, palette.routeLine, TRAVELLED_WIDTH)),
    ...upcoming.map(chunk => buildPolyline(chunk, palette.statusUnknown, UPCOMING_WIDTH)),
  ].reverse();
  if (partial) {
    polylines.push({...buildPolyline(partial, palette.routeLine, TRAVELLED_WIDTH), id: 'partial'});
  }
  return polylines;
}
