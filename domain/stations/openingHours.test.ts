import {describeOpeningHours} from './openingHours';

test('joins consecutive days with the same hours, and names closed days', () => {
  const periods = [
    ...[1, 2, 3, 4, 5].map(weekday => ({weekday, opensAt: '07:00', closesAt: '21:00'})),
    {weekday: 6, opensAt: '13:00', closesAt: '17:00'},
    {weekday: 6, opensAt: '08:00', closesAt: '12:00'},
  ];

  expect(describeOpeningHours(periods)).toEqual([
    {days: 'Mon–Fri', hours: '07:00–21:00'},
    {days: 'Sat', hours: '08:00–12:00, 13:00–17:00'},
    {days: 'Sun', hours: 'Closed'},
  ]);
});
