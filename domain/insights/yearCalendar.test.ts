import {getFirstDayIndex} from './activeDays';
import {buildYearCalendar} from './yearCalendar';

test('2026 starts on a Thursday, and February starts in its fifth week', () => {
  const {days, months} = buildYearCalendar(2026, new Map());

  expect(days[0]).toEqual({weekIndex: 0, weekdayIndex: 3, intensity: 0});
  expect(months[1]).toEqual({label: 'Feb', weekIndex: 4});
});

test('a leap year that starts on a Sunday has 366 days in 54 weeks', () => {
  const {days, weekCount} = buildYearCalendar(2012, new Map());

  expect([days.length, weekCount]).toEqual([366, 54]);
});

test('intensity follows the rank of the distance', () => {
  const firstDay = getFirstDayIndex(2026);
  const distances = new Map([
    [firstDay, 900_000],
    [firstDay + 1, 2_000],
    [firstDay + 3, 5_000],
  ]);

  const {days} = buildYearCalendar(2026, distances);

  expect(days.slice(0, 4).map(day => day.intensity)).toEqual([3, 1, 0, 2]);
});
