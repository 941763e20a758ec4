import { formatRelativeDate } from './format-date';

test.each([
  ['2027-01-09T00:01', 'Today'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-03T12:00', '3 Jan'],
  ['2026-12-28T12:00', '28 Dec 2026'],
])('just after midnight on 9 January, %s reads "%s"', (isoDate, expected) => {
  expect(formatRelativeDate(isoDate, new Date('2027-01-09T00:05'))).toBe(expected);
});
