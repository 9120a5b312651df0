// Most texts are pasted from a word processor, not written as Markdown. These rules make both read as written.
import { withLinks } from './links';

/** With the private characters of Word's Symbol and Wingdings bullets, and the letters that stand in for them. */
const BULLET = /^(?:[•◦▪▫●○■□◆‣⁃·➢➤►✓\uf020-\uf0ff]\s*|[–—]\s+|[o§Øü]\t\s*)/;
const INNER_BULLET = /^[o§]\t/;
const LIST_MARKER = /^(?:[-*+]|\d{1,9}[.)])\s/;
const FENCE = /^(?:```|~~~)/;
const SENTENCE_END = /[.!?…]["”“’»)]?$/;
const LOWER_CASE_START = /^[a-zß-ÿ](?![.)])/;
const LEVEL = '    ';

interface Line {
  kind: 'blank' | 'item' | 'quote' | 'table' | 'text';
  indent: string;
  text: string;
}

function lineOf(typed: string): Line {
  const bare = typed.trimStart();
  const indent = typed.slice(0, typed.length - bare.length) + (INNER_BULLET.test(bare) ? LEVEL : '');
  const text = bare.replace(BULLET, '- ').replace(/\t+/g, ' ').trimEnd();
  if (text === '') return { kind: 'blank', indent, text };
  if (LIST_MARKER.test(text)) return { kind: 'item', indent, text };
  if (text.startsWith('>')) return { kind: 'quote', indent, text };
  return { kind: text.includes('|') ? 'table' : 'text', indent, text };
}

/** A word processor ends a paragraph with one line break. The lines of an address stay together. */
function startsParagraph(line: Line, before: Line): boolean {
  if (line.kind === 'blank' || before.kind === 'blank') return false;
  if (line.kind !== 'text') return line.kind !== before.kind;
  if (SENTENCE_END.test(before.text) || line.indent.startsWith('\t')) return true;
  return before.kind !== 'text' && !LOWER_CASE_START.test(line.text);
}

/** Gives Markdown in which bullets are lists, paragraphs stay apart, indents mean no code, and contacts are links. */
export function asMarkdown(body: string): string {
  const output: string[] = [];
  /** How far each of the open lists was indented. */
  let lists: number[] = [];
  let before = lineOf('');
  let inCode = false;

  for (const typed of body.split(/\r\n?|\n/)) {
    const line = lineOf(typed);
    const isFence = FENCE.test(line.text);
    if (isFence) inCode = !inCode;
    if (isFence || inCode) {
      output.push(typed);
      continue;
    }
    const isParagraph = startsParagraph(line, before);
    if (line.kind === 'item') {
      const width = line.indent.replace(/\t/g, LEVEL).length;
      lists = [...lists.filter((outer) => outer + 1 < width), width];
    } else if (
      line.kind !== 'blank' &&
      !line.indent.startsWith('  ') &&
      (isParagraph || before.kind === 'blank')
    ) {
      // Spaces keep a paragraph inside a list item. A tab only indents its first line.
      lists = [];
    }
    if (isParagraph) output.push('');
    output.push(
      line.text && LEVEL.repeat(lists.length - Number(line.kind === 'item')) + withLinks(line.text),
    );
    before = line;
  }
  return output.join('\n');
}
