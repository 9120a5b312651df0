import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { MAX_IMPORT_BYTES, refuse, TOO_LARGE } from './outcome';

/** A chosen file's bytes, or pasted lines. */
export type ImportSource = Uint8Array | string;

const OTHER_FORMATS: [RegExp, string][] = [
  [
    /^PK\x03\x04/,
    'This is a workbook or a zip archive. Save the sheet as CSV, or unpack it, and choose that.',
  ],
  [/^%PDF/, 'This is a PDF. Copy its lines and paste them here.'],
  [/^\s*(<[?!a-z]|\[?\s*\{)/i, 'This is a web page, XML or JSON. Export it as CSV, or paste its lines.'],
  [/([\0-\x08][^\0-\x08]{0,20}){8}/, 'This is not a text file. Save it as CSV, or paste its lines.'],
];
const INVISIBLE = /\x1b\[[\d;]*m|[\0-\x08\x0b-\x1f\x7f-\x9f\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
/** What a messenger puts before each copied message: when it was sent, and by whom. */
const CHAT_STAMP = /^\[[\d/.:]{3,10}( [ap]m)?, [\d/.:]{3,10}( [ap]m)?\] [^:\n]{1,40}: /gim;

/** The source as text with plain line ends and nothing invisible. */
export function plainText(source: ImportSource): string {
  if (source.length > MAX_IMPORT_BYTES) refuse(TOO_LARGE);
  const text = typeof source === 'string' ? source : legacyHookDecode(source);
  const other = OTHER_FORMATS.find(([opening]) => opening.test(text.slice(0, 1000)));
  if (other) refuse(other[1]);
  if (text.trim() === '') refuse('This file is empty.');
  return text.replace(/\r\n?/g, '\n').replace(INVISIBLE, '').normalize('NFKC').replace(CHAT_STAMP, '');
}
