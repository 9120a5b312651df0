import MarkdownIt from 'markdown-it';
import { describe, expect, test } from 'vitest';
import { mergeWith, startEditing, unfilledLines } from '../src/content/editing';
import { storableText } from '../src/content/form';
import { withLinks } from '../src/content/links';
import { asMarkdown } from '../src/content/plainText';
import { STARTER_CONTENT } from '../src/content/starter';

const html = (markdown) =>
  MarkdownIt()
    .render(markdown)
    .replace(/\n(?=<|$)/g, '');
const shown = (pasted) => html(asMarkdown(storableText(pasted)));
const targets = (line) => [...withLinks(line).matchAll(/\]\((.*?)\)/g)].map(([, target]) => target);

describe('pasted text', () => {
  test.each(['•\t', '• ', '•', '\uf0b7\t', '·   ', '– ', '-\t', '\t•\t', '      * '])(
    '%j starts a list item',
    (bullet) => {
      expect(shown(`We offer:\r\n${bullet}Tea\r\n${bullet}Fruit\r\nCome along.\r\nAll are welcome.`)).toBe(
        '<p>We offer:</p><ul><li>Tea</li><li>Fruit</li></ul><p>Come along.</p><p>All are welcome.</p>',
      );
    },
  );

  test.each([
    [
      'an indent makes no code',
      '\tDear all,\n\n     The canteen\topens.',
      '<p>Dear all,</p><p>The canteen opens.</p>',
    ],
    [
      'an indented paragraph leaves a list',
      '•\tTea\n\n\tCome along.',
      '<ul><li>Tea</li></ul><p>Come along.</p>',
    ],
    [
      'inner bullets nest',
      '•\tTea\no\tGreen\n•\tFruit',
      '<ul><li>Tea<ul><li>Green</li></ul></li><li>Fruit</li></ul>',
    ],
    [
      'steps keep their numbers',
      '1.\tSit\n2.\tBreathe\nDone',
      '<ol><li>Sit</li><li>Breathe</li></ol><p>Done</p>',
    ],
    ['a wrapped item stays whole', '- Tea and\nfruit', '<ul><li>Tea and\nfruit</li></ul>'],
    ['an address keeps its lines', 'Depot North\vRoom 4', '<p>Depot North\nRoom 4</p>'],
    ['unseen characters go', 'E\x1email time\x1ftable\0.\fNext\ud800', '<p>E-mail timetable.</p><p>Next</p>'],
  ])('%s', (_, pasted, expected) => expect(shown(pasted)).toBe(expected));

  test.each([
    ...STARTER_CONTENT.filter(({ type }) => type !== 'tip').map(({ body }) => body),
    '1. One\n\n   More on one.\n2. Two\n   - inner\n     - innermost\n3. Three',
    'Title\n===\n\n> A quote.\n> More.\n\n---\n\n| A | B |\n| - | - |\n| 1. | 2 |',
    '```\n\t• 030 1234 5678\n```\nAfter `www.example.org`',
  ])('Markdown reads as Markdown does (%#)', (body) => expect(shown(body)).toBe(html(body)));
});

describe('links', () => {
  test.each([
    ['- Phone: 030 1234 5678', 'tel:03012345678'],
    ['- **Phone:** 4711', 'tel:4711'],
    ['In an emergency call 112.', 'tel:112'],
    ['Ask +49 (0)30 1234-56.', 'tel:+4930123456'],
    ['Ask 030 / 123 45 67 (9–17 h)', 'tel:0301234567'],
    ['Ask (030) 1234567, 9:00–17:00', 'tel:0301234567'],
    ['Ask Kim (0171\u00a01234567)', 'tel:01711234567'],
    ['Ask 0800 111 0 111 24 hours a day', 'tel:08001110111'],
    ['Ask 555-123-4567 9:00-17:00', 'tel:5551234567'],
    ['Ask 01.23.45.67.89', 'tel:0123456789'],
    ['[x](tel:030 1234 5678)', 'tel:03012345678'],
    ['[030 1234 5678](tel:+49 (0)30 1234 5678)', 'tel:+493012345678'],
    ['See www.example.org.', 'https://www.example.org'],
    ['(see example.co.uk/help?n=01234567)', 'https://example.co.uk/help?n=01234567'],
    ['See ärzte-nord.de, too', 'https://ärzte-nord.de'],
    ['Intranet.City-bus.de has more', 'https://Intranet.City-bus.de'],
    ['[our page](www.example.org)', 'https://www.example.org'],
  ])('%j opens %s', (line, target) => expect(targets(line)).toEqual([target]));

  test('two numbers on a line are two links', () => {
    expect(targets('Phone: 030 1234 5678 / 0171 123456')).toEqual(['tel:03012345678', 'tel:0171123456']);
  });

  test.each([
    'On 01.02.2027, 01/02/2027 or 2027-02-01 0900, and 01.02.27-05.02.27',
    'From 06.00-14.00, 06:00–14:00 or 0600-1400',
    'We drove 1 000 000 km for 12.000.000 people (1234567 trips)',
    'Call 2 colleagues. Phone: 24/7',
    'IBAN DE02 1203 0000 0000 2020 51, order A0123456789',
    'Fax: 030 1234 5679',
    'Write to 01234567@www.example.org or see https://www.example.org/01234567',
    'Take a break.It helps, e.g.at noon. See plan.pdf or example.com.au',
  ])('%j is left alone', (line) => expect(withLinks(line)).toBe(line));
});

test('every starter draft has lines to fill in, and a finished text has none', () => {
  for (const { status, body } of STARTER_CONTENT)
    expect(unfilledLines(body).length > 0).toBe(status === 'draft');
  expect(unfilledLines('## Contact\n\n- Who: Kim\n- Phone: \n- When and where:\n  - Mondays')).toEqual([
    'Phone:',
  ]);
});

test('a merge keeps what each editor changed, and names the fields that both changed', () => {
  const item = { ...STARTER_CONTENT[0], updatedAt: 'first' };
  const mine = startEditing(item.id, item.type, item);
  const theirs = { ...item, body: 'Theirs', category: 'Same', status: 'draft', updatedAt: 'second' };
  const merge = (typed) => mergeWith(theirs, { ...mine, typed: { ...mine.typed, ...typed } });
  expect(merge({ title: 'Mine', category: 'Same' })).toMatchObject({
    editing: { version: 'second', typed: { title: 'Mine', body: 'Theirs', status: 'draft' } },
    clashes: [],
  });
  expect(merge({ body: 'Mine' }).clashes).toEqual(['body']);
});
