import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { PlainDate } from '../time/dates';
import { tidy, type Reading } from './reading';

const SPELLINGS = ['yyyy M d', 'd M yyyy', 'd MMMM yyyy', 'MMMM d yyyy', 'ddMMyyyy', 'yyyyMMdd'];
const SLASHED = /^(\d{1,2})\/(\d{1,2})\/(\d{4})$/;
/** A day and a month, or four digits, before a year of two. */
const SHORT_YEAR = /^(\d{4}|\d{1,2}\W+\d{1,2}\W+|\d{1,2}\W*[a-z][a-z\W]+|[a-z]+\W*\d{1,2}[a-z]*\W+)(\d{2})$/i;

function datesMatching(text: string, spellings: string[]): PlainDate[] {
  const dates = spellings
    .map((spelling) => parse(text, spelling, 0))
    .filter((date) => isValid(date) && date.getFullYear() >= 1900 && date.getFullYear() < 2200)
    .map((date) => format(date, 'yyyy-MM-dd'));
  return [...new Set(dates)];
}

/** Reads `1986-05-01`, `1.5.1986`, `01051986` and `1 May 1986`. It asks about `01/05/1986`. */
export function readDate(text: string): Reading<PlainDate> {
  const typed = tidy(text);
  const words = typed
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/[a-z]+/i, (month) => ` ${month.replace(/^sept$/i, 'Sep')} `)
    .replace(/[\s.,/-]+/g, ' ')
    .trim();
  const slashed = SLASHED.exec(typed);
  const [date, rival] = datesMatching(words, slashed ? ['d M yyyy', 'M d yyyy'] : SPELLINGS);
  if (date === undefined) return { error: 'Enter a real date with its full year, like 24.03.1986.' };
  if (slashed && rival !== undefined) {
    return {
      error: `Day and month could be either way round. Type day first, with points: 24.03.${slashed[3]}.`,
    };
  }
  return { value: date };
}

/** Also reads `24.3.86` and `240386`: nobody is born in the future, or a hundred years old and driving. */
export function readDateOfBirth(text: string, today: PlainDate): Reading<PlainDate> {
  const thisYear = Number(today.slice(0, 4));
  const withCentury = (_: string, start: string, year: string): string =>
    `${start}${thisYear - ((thisYear - Number(year)) % 100)}`;
  return readDate(tidy(text).replace(/['’]/, '').replace(SHORT_YEAR, withCentury));
}
