import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {formatCount} from '@/domain/format/measurements';
import type {DistancesByDay} from '@/domain/insights/activeDays';
import {buildYearCalendar, DAYS_PER_WEEK, type CalendarDay} from '@/domain/insights/yearCalendar';
import {useLayoutSize} from '@/shared/lib/useLayoutSize';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Text} from '@/shared/ui/Text';

interface CalendarGridProps {
  year: number;
  distancesByDay: DistancesByDay;
}

const CELL_PITCH = 16;
const CELL_SIZE = 13;
const CORNER_RADIUS = 4;
const OPACITIES_BY_INTENSITY = [1, 0.4, 0.7, 1];
const TRAILING_WEEK_COUNT = 2;

function traceCell({weekIndex, weekdayIndex}: CalendarDay): string {
  const side = CELL_SIZE - 2 * CORNER_RADIUS;
  const traceCorner = (xSign: number, ySign: number): string =>
    `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1 ${xSign * CORNER_RADIUS} ${ySign * CORNER_RADIUS}`;
  return [
    `M${weekIndex * CELL_PITCH + CORNER_RADIUS} ${weekdayIndex * CELL_PITCH}`,
    `h${side}${traceCorner(1, 1)}v${side}${traceCorner(-1, 1)}`,
    `h${-side}${traceCorner(-1, -1)}v${-side}${traceCorner(1, -1)}z`,
  ].join('');
}

/** A year in columns of weeks, scrolled to its latest active day. It draws one path per shade. */
export function CalendarGrid({year, distancesByDay}: CalendarGridProps): ReactElement {
  const palette = usePalette();
  const scrollView = useRef<ScrollView>(null);
  const {size, onLayout} = useLayoutSize();
  const {days, weekCount, months} = useMemo(
    () => buildYearCalendar(year, distancesByDay),
    [year, distancesByDay],
  );
  const activeDays = days.filter(day => day.intensity > 0);
  const focusWeekCount = Math.min(
    weekCount,
    (activeDays.at(-1)?.weekIndex ?? 0) + TRAILING_WEEK_COUNT,
  );
  // Scaled so that a whole number of weeks fits the width.
  const pitch = size ? size.width / Math.ceil(size.width / CELL_PITCH) : CELL_PITCH;

  useEffect(() => {
    if (size) {
      const x = Math.max(0, focusWeekCount * pitch - size.width);
      scrollView.current?.scrollTo({x, animated: false});
    }
  }, [size, pitch, focusWeekCount]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}>
      <View
        accessible
        role="img"
        aria-label={`Calendar of ${year} with ${formatCount(activeDays.length, 'active day')}`}>
        <Svg
          width={weekCount * pitch}
          height={DAYS_PER_WEEK * pitch}
          viewBox={`0 0 ${weekCount * CELL_PITCH} ${DAYS_PER_WEEK * CELL_PITCH}`}>
          {OPACITIES_BY_INTENSITY.map((opacity, intensity) => (
            <Path
              key={intensity}
              d={days
                .filter(day => day.intensity === intensity)
                .map(traceCell)
                .join('')}
              fill={intensity === 0 ? palette.cardMuted : palette.primaryAction}
              fillOpacity={opacity}
            />
          ))}
        </Svg>
        <View className="flex-row">
          {months.map(({label, weekIndex}, index) => (
            <Text
              key={label}
              variant="small"
              color="foregroundMuted"
              style={{
                width: ((months[index + 1]?.weekIndex ?? weekCount) - weekIndex) * pitch,
              }}>
              {label}
            </Text>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}
