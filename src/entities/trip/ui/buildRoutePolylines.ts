import type {Route, RouteSample} from '@/domain/track/track';
import type {MapPolyline} from '@/shared/services/mapTypes';
import type {ColorToken, Palette} from '@/shared/theme/palettes';

const LINE_WIDTH = 4;
const CASING_WIDTH = 8;
const GAP_WIDTH = 3;

interface Line {
  points: RouteSample[];
  isGap: boolean;
}

/** Splits `segment` wherever it changes between recorded travel and a signal gap. */
function splitAtGaps(segment: readonly RouteSample[]): Line[] {
  const lines: Line[] = [];
  for (let index = 1; index < segment.length; index++) {
    const sample = segment[index];
    const lastLine = lines.at(-1);
    if (lastLine?.isGap === sample.isAfterGap) {
      lastLine.points.push(sample);
    } else {
      lines.push({points: [segment[index - 1], sample], isGap: sample.isAfterGap});
    }
  }
  return lines;
}

/** Returns the route as outlined lines, dashed across signal gaps. Ids are unique per `color`. */
export function buildRoutePolylines(
  route: Pick<Route, 'segments'>,
  palette: Palette,
  color: ColorToken = 'routeLine',
): MapPolyline[] {
  const casings = route.segments
    .filter(segment => segment.length > 1)
    .map((points, index) => ({
      id: `${color}-casing-${index}`,
      points,
      color: palette.card,
      width: CASING_WIDTH,
    }));
  const lines = route.segments.flatMap(splitAtGaps).map(({points, isGap}, index) => ({
    id: `${color}-line-${index}`,
    points,
    color: palette[color],
    width: isGap ? GAP_WIDTH : LINE_WIDTH,
    isDashed: isGap,
  }));
  return [...casings, ...lines];
}
