import { describe, expect, test } from 'vitest';
import { CONTACT_SECTION, EXERCISE_CATEGORIES } from '../src/content/categories';
import { breathAt, elapsedMs, minutesAndSeconds, paused, resumed, UNSTARTED } from '../src/content/countdown';
import { drawingAt, DRAWINGS } from '../src/content/drawings';
import { contentTexts, readContent } from '../src/content/form';
import { groupedByCategory, isPublished, tipOfTheDay } from '../src/content/lists';
import { excerptOf, mayOpenLink } from '../src/content/markdown';
import { STARTER_CONTENT } from '../src/content/starter';
import { contentWriteSchema } from '../src/schemas/content';

const AT = '2027-01-01T08:00:00Z';
const starter = (type) =>
  STARTER_CONTENT.filter((item) => item.type === type).map((item) => ({
    ...item,
    publishedAt: AT,
    updatedAt: AT,
  }));
const tips = starter('tip');

describe('starter content', () => {
  test('is what an editor could have written, under distinct ids', () => {
    for (const item of STARTER_CONTENT) expect(contentWriteSchema.parse(item)).toEqual(item);
    expect(new Set(STARTER_CONTENT.map((item) => item.id)).size).toBe(STARTER_CONTENT.length);
  });

  test('publishes 30 tips, 9 exercises and 4 stress units, and nothing in the company’s name', () => {
    const counts = ['tip', 'exercise', 'stress', 'welfare', 'newsletter'].map(
      (type) => starter(type).filter(isPublished).length,
    );
    expect(counts).toEqual([30, 9, 4, 0, 0]);
  });

  test('gives every exercise steps, its own drawing, a timer and the order to park', () => {
    const exercises = starter('exercise');
    expect(exercises.map((item) => item.imageUrl).sort()).toEqual(Object.keys(DRAWINGS).sort());
    for (const { body, category, durationSec } of exercises) {
      expect(body).toMatch(/^1\. .*\n2\. /m);
      expect(body).toContain('must be parked');
      expect(EXERCISE_CATEGORIES).toContain(category);
      expect(durationSec).toBeGreaterThan(0);
    }
  });

  test('follows every nap with waiting until fully awake', () => {
    const naps = tips.filter(({ body }) => /\bnap\b|short sleep|sleep only briefly/.test(body));
    expect(naps).toHaveLength(4);
    for (const { body } of naps) expect(body).toMatch(/wait until you are fully awake/i);
  });

  test('leaves welfare contacts for the company to fill in', () => {
    for (const { body } of starter('welfare')) {
      expect(body.endsWith(CONTACT_SECTION)).toBe(true);
      expect(body).not.toMatch(/\d|@/);
    }
  });
});

describe('the daily tip', () => {
  test.each([
    ['2027-01-01', 1],
    ['2027-01-30', 0],
    ['2027-03-28', 27],
    ['2027-03-29', 28],
    ['2028-12-31', 6],
  ])('on %s is index %i of 30', (date, index) => {
    expect(tipOfTheDay([...tips].reverse(), date)).toEqual(tips[index]);
  });

  test('orders by the moment of publishing, whatever its offset, and skips drafts', () => {
    const first = { ...tips[2], publishedAt: '2027-01-01T09:00:00+05:00' };
    const draft = { ...tips[0], status: 'draft' };
    expect(tipOfTheDay([draft, tips[1], first], '2027-01-02')).toBe(first);
    expect(tipOfTheDay([draft], '2027-01-02')).toBeUndefined();
  });
});

test('categories group whatever their case, with the uncategorised last', () => {
  const items = ['Health', '', 'family', 'health'].map((category, index) => ({ ...tips[index], category }));
  expect(groupedByCategory(items).map((group) => [group.category, group.items.length])).toEqual([
    ['family', 1],
    ['Health', 2],
    ['', 1],
  ]);
});

describe('Markdown', () => {
  test.each(['https://example.org/a?b=c', 'HTTP://intranet', 'mailto:team@example.org', 'tel:+49301234'])(
    'opens %s',
    (href) => {
      expect(mayOpenLink(href)).toBe(true);
    },
  );

  test.each([
    'javascript:alert(1)',
    ' javascript:https://a',
    'data:text/html,a',
    'file:///a',
    'intent://a',
    'sms:1',
    '//example.org',
    '/delete-account',
    'https:/delete-account',
    'tel:',
    '',
  ])('does not open "%s"', (href) => {
    expect(mayOpenLink(href)).toBe(false);
  });

  test.each([
    [
      '## Drink\n\n**Water** is _fine_.\n\n- see [this](https://example.org) ![x](/images/a.svg)',
      'Drink Water is fine. see this',
    ],
    ['Free advice.\n\n## Contact\n\n- Who:', 'Free advice.'],
    ['2 * 3 * 4 for a snake_case_name', '2 * 3 * 4 for a snake_case_name'],
  ])('gives a plain excerpt of %j', (body, excerpt) => {
    expect(excerptOf(body, 280)).toBe(excerpt);
  });

  test.each([
    'https://example.org/images/side-reach.svg',
    '//example.org/a.png',
    'data:image/png;base64,AA',
    '/images/none.svg',
    'constructor',
  ])('has no picture at %s', (path) => {
    expect(drawingAt(path)).toBeUndefined();
  });

  test('cuts a long excerpt at a word, and no starter tip', () => {
    expect(excerptOf('driver '.repeat(7000), 280)).toBe(`${'driver '.repeat(40).trim()}…`);
    for (const { body } of tips) expect(excerptOf(body, 280)).toBe(body);
  });
});

describe('the countdown', () => {
  test('counts the time between readings, but not a pause', () => {
    const stopped = paused(resumed(UNSTARTED, 1000), 21_000);
    expect(elapsedMs(stopped, 500_000)).toBe(20_000);
    expect(elapsedMs(resumed(stopped, 500_000), 530_000)).toBe(50_000);
  });

  test('never runs below its start when the clock is set back', () => {
    expect(elapsedMs(resumed(UNSTARTED, 9000), 2000)).toBe(0);
  });

  test('reads as minutes and seconds', () => {
    expect([0, 65, 7200].map(minutesAndSeconds)).toEqual(['0:00', '1:05', '120:00']);
  });

  test('breathes in for four seconds and out for six', () => {
    expect([0, 4000, 7000, 12_000].map(breathAt)).toEqual([
      { direction: 'in', fullness: 0, msToTurn: 4000 },
      { direction: 'out', fullness: 1, msToTurn: 6000 },
      { direction: 'out', fullness: 0.5, msToTurn: 3000 },
      { direction: 'in', fullness: 0.5, msToTurn: 2000 },
    ]);
  });
});

describe('the editor’s form', () => {
  const outcome = (type, typed, part) =>
    Object.fromEntries(
      Object.entries(readContent(type, { ...contentTexts(type), ...typed })).map(([name, reading]) => [
        name,
        reading[part],
      ]),
    );

  test('gives back every starter item unchanged', () => {
    for (const item of STARTER_CONTENT) {
      expect(item).toMatchObject(outcome(item.type, contentTexts(item.type, item), 'value'));
    }
  });

  test('starts as a draft, and a welfare offer with its Contact section', () => {
    expect(contentTexts('welfare')).toMatchObject({ status: 'draft', body: `\n\n${CONTACT_SECTION}` });
    expect(contentTexts('tip').body).toBe('');
  });

  test('names all that an empty exercise lacks', () => {
    expect(outcome('exercise', {}, 'error')).toEqual({
      title: 'Enter a title.',
      body: 'Enter the text.',
      category: 'Choose a category.',
      imageUrl: 'Choose a picture.',
      durationSec: 'Enter a number from 5 to 7200.',
    });
  });

  test('reads untidy input, and lets a stress unit go without a duration', () => {
    const typed = { title: '  Calm   down ', body: ' Text\n', category: '  ' };
    expect(outcome('stress', typed, 'value')).toEqual({
      title: 'Calm down',
      body: 'Text',
      category: '',
      imageUrl: null,
      durationSec: null,
    });
    expect(outcome('stress', { duration: ' 90 sec' }, 'value').durationSec).toBe(90);
  });

  test('refuses what the server would refuse', () => {
    const typed = { title: 'a'.repeat(121), body: 'a'.repeat(50_001), category: 'a\0', duration: '4' };
    expect(outcome('stress', typed, 'error')).toEqual({
      title: 'The title must be between 1 and 120 characters.',
      body: 'The text must be between 1 and 50000 characters.',
      category: 'The category holds a character that cannot be stored.',
      durationSec: 'Duration must be between 5 and 7200 seconds.',
    });
  });
});
