const OPENABLE = /^(https:\/\/[^\s/\\]|mailto:\S|tel:\S)/i;

/** Any other scheme could run a script, open another app or send the driver to an unencrypted page. */
export function mayOpenLink(href: string): boolean {
  return OPENABLE.test(href);
}

const EXCERPT_LENGTH = 280;

/** The opening of a body as plain text, for cards that do without the Markdown library. */
export function excerptOf(body: string): string {
  const text = body
    .slice(0, EXCERPT_LENGTH * 4)
    .replace(/!\[[^\]]*\]\([^)]*\)/g, '')
    .replace(/\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/^ *(#{1,6}|>|[-*+]) +/gm, '')
    .replace(/(\*{1,3}|\b_{1,3}|~~|`)(\S|\S.*?\S)\1/g, '$2')
    .replace(/\s+/g, ' ')
    .trim();
  if (text.length <= EXCERPT_LENGTH) return text;
  return `${text.slice(0, EXCERPT_LENGTH).replace(/ \S*$/, '')}…`;
}
