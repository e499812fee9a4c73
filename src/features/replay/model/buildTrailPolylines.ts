import {buildTrail, type TrailChunk} from '@/domain/replay/trail';
import type {RouteSample} from '@/domain/track/track';
import type {MapPolyline} from '@/shared/services/mapTypes';
import type {Palette} from '@/shared/theme/palettes';

const TRAVELLED_WIDTH = 5;
const UPCOMING_WIDTH = 3;

/** Returns the route in grey ahead of `position`, and in colour behind it. */
export function buildTrailPolylines(
  chunks: readonly TrailChunk[],
  position: RouteSample,
  palette: Palette,
): MapPolyline[] {
  const {passed, upcoming, partial} = buildTrail(chunks, position);
  const buildTravelled = ({points, isGap}: TrailChunk, id: string): MapPolyline => ({
    id,
    points,
    isDashed: isGap,
    color: palette.routeLine,
    width: TRAVELLED_WIDTH,
  });
  return [
    ...upcoming.map(({index, points, isGap}) => ({
      id: `upcoming-${index}`,
      points,
      isDashed: isGap,
      color: palette.statusUnknown,
      width: UPCOMING_WIDTH,
    })),
    ...passed.map(chunk => buildTravelled(chunk, `passed-${chunk.index}`)),
    ...(partial ? [buildTravelled(partial, 'partial')] : []),
  ];
}
