import { localInstant } from '../time/instants';

/** A date as far as its own spelling tells. */
export interface WrittenDate {
  text: string;
  year?: number;
  /** The year's two digits, where they stand apart and could be something else. */
  looseYear?: string;
  /** Both are missing where only a weekday is given. */
  month?: number;
  day?: number;
  /** Day and month could be the other way round. */
  swappable?: boolean;
  /** Sunday is 0. */
  weekday?: number;
}

// English, German, Dutch and French. A dot stands for an accented letter, however it was saved.
const MONTHS = [
  'jan(?:uar[yi]?|vier)?|j.nner',
  'feb(?:ruar[yi]?|r)?|f.vr(?:ier)?',
  'mar(?:ch|s)?|m(?:ae|[^\\w\\s])rz?|mr[zt]|maart',
  'apr(?:il)?|avr(?:il)?',
  'ma[yi]|mei',
  'jun[ei]?|juin',
  'jul[yi]?|juil(?:let)?',
  'aug(?:ust(?:us)?)?|ao.t',
  'sep(?:t|tember|tembre)?',
  'o[ck]t(?:ober|obre)?',
  'nov(?:ember|embre)?',
  'de[cz](?:ember)?|d[^\\w\\s]c(?:embre)?',
];
const WEEKDAYS = [
  'su(?:n|nday)?|so(?:nntag)?|zo(?:ndag)?|dim(?:anche)?',
  'mo(?:n|nday|ntag)?|ma(?:andag)?|lun(?:di)?',
  'tu(?:es?|esday)?|di(?:enstag|nsdag)?|mardi',
  'we(?:ds?|dnesday)?|mi(?:ttwoch)?|wo(?:ensdag)?|mer(?:credi)?',
  'th(?:u|urs?|ursday)?|do(?:nnerstag|nderdag)?|jeu(?:di)?',
  'fr(?:i|iday|eitag)?|vr(?:ijdag)?|ven(?:dredi)?',
  'sa(?:t|turday|mstag)?|za(?:terdag)?|sam(?:edi)?',
];

function positionIn(names: string[]): (word: string) => number {
  const patterns = names.map((name) => new RegExp(`^(?:${name})\\.?$`, 'i'));
  return (word) => patterns.findIndex((pattern) => pattern.test(word));
}
const monthIndex = positionIn(MONTHS);
const weekdayIndex = positionIn(WEEKDAYS);

const MONTH = `(${MONTHS.join('|')})(?![a-z])\\.?`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
// In "15 Mar 2015-0430" and "15 Mar 22 - 6", times follow the month.
const FULL_YEAR = '(?:19|20)\\d\\d(?!\\d| ?(?:[-–—]|to|bis) ?\\d{4}(?! ?[-–—]))';
const YEAR_AFTER_NAME = `(?:,? ?[-/]?(${FULL_YEAR})|[-/](\\d\\d)(?![\\d:])| ([12]\\d)(?=$|[,;] ?\\D| \\d))?`;
const OPENING_WEEKDAY = new RegExp(`^\\W*(${WEEKDAYS.join('|')})(?:$|[\\s.,;:|)]+)`, 'i');
const MONTH_AND_YEAR = new RegExp(`\\b${MONTH} (${FULL_YEAR})`, 'i');

/** Each with what its groups hold: year, loose year, month, day, or the separator. */
const SPELLINGS: [RegExp, string][] = [
  [/\b((?:19|20)\d\d)([-/.]) ?(\d{1,2})\2 ?(\d{1,2})(?!\d)T?/, 'ysmd'],
  [/\b(\d{1,2})([-/.])(\d{1,2})\2((?:19|20)?\d\d)(?!\d|:\d)/, 'dsmy'],
  [new RegExp(`\\b(\\d{1,2})\\. ?(\\d{1,2})\\. (${FULL_YEAR})`), 'dmy'],
  [new RegExp(`^\\W*((?:19|20)\\d\\d)[- ]${MONTH}[- ](\\d{1,2})(?![\\d:])`, 'i'), 'ymd'],
  [new RegExp(`(?:^|[^\\w/:])${DAY}(?:\\.? ?|[-/]| of )${MONTH}${YEAR_AFTER_NAME}`, 'i'), 'dmyyl'],
  [new RegExp(`^${MONTH} ${DAY}(?= [\\d:]{8} (?:\\S+ )?(${FULL_YEAR}))`, 'i'), 'mdy'],
  [new RegExp(`\\b${MONTH}[- ]?${DAY}(?!\\d|:\\d)${YEAR_AFTER_NAME}`, 'i'), 'mdyyl'],
  [/^(20\d\d)([01]\d)([0-3]\d)(?!\d)T?/, 'ymd'],
  [/^\W*([0-3]?\d)(\/)([0-3]?\d)(?![\d/])/, 'dsm'],
  [/^\W*([0-3]?\d)\.(0?[1-9]|1[0-2])(?:\.(?!\d)|(?![\d.]| ?[-–—] ?\d+\.\d))/, 'dm'],
];
const DAY_ALONE: [RegExp, string] = [new RegExp(`^${DAY}\\.?(?=$|[,;|]| (?![-–—]))`, 'i'), 'd'];

/** The month that a title such as "Dienstplan März 2027" names. */
export type TitleMonth = Pick<WrittenDate, 'year' | 'month'>;

export function titleMonthIn(text: string): TitleMonth | undefined {
  const [, month, year] = MONTH_AND_YEAR.exec(text) ?? [];
  return month ? { month: monthIndex(month) + 1, year: Number(year) } : undefined;
}

export function weekdayNamed(word: string): number | undefined {
  const index = weekdayIndex(word);
  return index < 0 ? undefined : index;
}

function fromGroups(match: RegExpExecArray, roles: string): WrittenDate {
  const date: WrittenDate = { text: match[0].trim() };
  match.slice(1).forEach((group: string | undefined, index) => {
    if (!group) return;
    const [role, number] = [roles[index], Number(group)];
    if (role === 'l') date.looseYear = group;
    if (role === 'y' || role === 'l') date.year = number > 99 ? number : number + (number < 70 ? 2000 : 1900);
    if (role === 'm') date.month = Number.isNaN(number) ? monthIndex(group) + 1 : number;
    if (role === 'd') date.day = number;
    // Nobody puts the month first and points between.
    if (role === 's') date.swappable = roles[0] === 'd' && group !== '.';
  });
  return date;
}

/** The first date in a text, and the text without it. Under a title's month, a day's number is enough. */
export function takeDate(text: string, title?: TitleMonth): { date?: WrittenDate; rest: string } {
  const opening = OPENING_WEEKDAY.exec(text);
  const body = text.slice(opening?.[0].length);
  for (const [pattern, roles] of title ? [...SPELLINGS, DAY_ALONE] : SPELLINGS) {
    const match = pattern.exec(body);
    if (!match) continue;
    const rest = `${body.slice(0, match.index)} ${body.slice(match.index + match[0].length)}`.trim();
    const date = fromGroups(match, roles);
    const inTitleMonth = (date.month ?? title?.month) === title?.month;
    const weekday = opening ? weekdayNamed(opening[1]!) : undefined;
    return { date: { ...(inTitleMonth && title), ...date, weekday }, rest };
  }
  return opening
    ? { date: { text: opening[1]!, weekday: weekdayNamed(opening[1]!) }, rest: body }
    : { rest: text };
}

export function holdsDate(text: string): boolean {
  return takeDate(spelledOut(text)).date?.day !== undefined;
}

const wallText = (iso: string): string => iso.slice(0, 19).replace('T', ' ');
const SPREADSHEET_DAY_OF_1970 = 25_569;

/** A cell that holds a spreadsheet's day number or a Unix time, as a date and a time. Others stay as they are. */
export function spelledOut(cell: string): string {
  if (/^1\d{9}(\d{3})?$/.test(cell)) return wallText(localInstant(Number(cell.padEnd(13, '0'))));
  if (!/^[345]\d{4}([.,]\d+)?$/.test(cell)) return cell;
  const days = Number(cell.replace(',', '.')) - SPREADSHEET_DAY_OF_1970;
  return wallText(new Date(Math.round(days * 86_400) * 1000).toISOString());
}

// Without a T or seconds, "05:44-15:30" would pass for a time with an offset.
const ZONED =
  /(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d)|[T ](\d\d:\d\d:\d\d)(?:\.\d+)?) ?(?:Z|UTC|([+-](?:0\d|1[0-4])):?(00|30|45))(?![\w:])/g;

/** Rewrites the timestamps that carry an offset in this device's time. */
export function inLocalTime(text: string): string {
  return text.replace(ZONED, (whole, date, short, long, hours, minutes) => {
    const epoch = Date.parse(`${date}T${short ?? long}${hours ? `${hours}:${minutes}` : 'Z'}`);
    return Number.isNaN(epoch) ? whole : wallText(localInstant(epoch));
  });
}
