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

test.each([
  ['00:00-23:59', 'Open 24 hours'],
  ['00:00-00:00', 'Open 24 hours'],
  ['00:00-06:59 07:00-20:00 20:01-23:59', 'Open 24 hours'],
  ['08:00-12:00 12:00-18:00', '08:00–18:00'],
  ['08:00-18:00 09:00-10:00', '08:00–18:00'],
  ['18:00-02:00 08:00-12:00', '08:00–12:00, 18:00–02:00'],
])('describes the periods %s as "%s"', (ranges, expected) => {
  const periods = ranges.split(' ').map(range => {
    const [opensAt, closesAt] = range.split('-');
    return {weekday: 1, opensAt, closesAt};
  });

  expect(describeOpeningHours(periods)[0].hours).toBe(expected);
});
