import { formatEditedTime } from './projectLabels';

const NOW = new Date('2027-03-10T15:00:00');

test.each([
  ['2027-03-10T14:59:30', 'Just now'],
  ['2027-03-10T14:55:00', '5 min ago'],
  ['2027-03-10T11:30:00', '3 hr ago'],
  ['2027-03-09T23:00:00', 'Yesterday'],
  ['2027-03-02T09:00:00', 'Mar 2'],
  ['2026-12-31T09:00:00', 'Dec 31, 2026'],
])('formatEditedTime labels %s as "%s"', (localTime, expectedLabel) => {
  expect(formatEditedTime(new Date(localTime).toISOString(), NOW)).toBe(expectedLabel);
});
