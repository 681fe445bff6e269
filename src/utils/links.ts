import { find } from 'linkifyjs';

/** A run of text, which is a link when it has a `url`. */
export interface TextSegment {
  text: string;
  url?: string;
}

/** Other schemes, such as `file:`, would let another user point the phone at its own content. */
const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;

/** Splits `text` at its web and email addresses. The segments join back to `text`. */
export function splitAtLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { href, start, end } of find(text, { defaultProtocol: 'https' })) {
    if (!ALLOWED_SCHEME_PATTERN.test(href)) continue;
    segments.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), url: href });
    offset = end;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
