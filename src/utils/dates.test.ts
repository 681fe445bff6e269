import { addCalendarDays, getDaysBetween } from './dates';

describe.each([
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['a century without a leap day', '2100-02-28', 1, '2100-03-01'],
  ['a year end, backwards', '2028-01-02', -3, '2027-12-30'],
])('across %s', (_name, startDate, dayCount, endDate) => {
  it('adds days', () => {
    expect(addCalendarDays(startDate, dayCount)).toBe(endDate);
  });

  it('counts days', () => {
    expect(getDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});
