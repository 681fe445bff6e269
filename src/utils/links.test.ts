import { splitAtLinks } from './links';

describe('splitAtLinks', () => {
  it.each([
    ['https://example.com/van?day=sun', 'https://example.com/van?day=sun'],
    ['example.com', 'https://example.com'],
    ['maya@example.com', 'mailto:maya@example.com'],
  ])('links %s to %s', (text, url) => {
    expect(splitAtLinks(text)).toEqual([{ text, url }]);
  });

  it('leaves the surrounding punctuation out of a link', () => {
    expect(splitAtLinks('🚚 Book it (example.com/van).')).toEqual([
      { text: '🚚 Book it (' },
      { text: 'example.com/van', url: 'https://example.com/van' },
      { text: ').' },
    ]);
  });

  it.each(['Meet at 9.30', '<b>bold</b>', 'file:///notes.txt', 'javascript:alert(1)'])(
    'keeps %s as plain text',
    (text) => {
      expect(splitAtLinks(text)).toEqual([{ text }]);
    },
  );
});
