import { normalizeForSearch } from './text';

describe('normalizeForSearch', () => {
  it.each([
    ['Café', 'cafe'],
    ['Straße', 'STRASSE'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['ΟΔΟΣ', 'οδός'],
    ['Maya’s', "maya's"],
  ])('equates %s and %s', (left, right) => {
    expect(normalizeForSearch(left)).toBe(normalizeForSearch(right));
  });

  it('keeps marks that distinguish words', () => {
    expect(normalizeForSearch('かぎ')).not.toBe(normalizeForSearch('かき'));
  });
});
