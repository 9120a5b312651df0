const OPENABLE = /^(https?:\/\/[^\s/\\]|mailto:\S|tel:\S)/i;

/** Any other scheme could run a script or open another app. */
export function mayOpenLink(href: string): boolean {
  return OPENABLE.test(href);
}

/** The opening of a body as plain text, for cards that do without the Markdown library. */
export function excerptOf(body: string, length: number): string {
  const text = body
    .slice(0, length * 6)
    // What follows a later heading, such as Contact, is not part of the opening.
    .replace(/(\S)\s*\n#{1,6} [^]*/, '$1')
    .replace(/!\[[^\]]*\]\([^)]*\)/g, '')
    .replace(/\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/^ *(#{1,6}|>|[-*+]) +/gm, '')
    .replace(/(\*{1,3}|\b_{1,3}|~~|`)(\S|\S.*?\S)\1/g, '$2')
    .replace(/\s+/g, ' ')
    .trim();
  if (text.length <= length) return text;
  return `${text.slice(0, length).replace(/[.,:;]? \S*$/, '')}…`;
}
