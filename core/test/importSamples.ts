import { readFileSync } from 'node:fs';
import { readRoster } from '../src/import/readRoster';

export const TODAY = '2027-03-10';

export const sample = (path) => readFileSync(new URL(`samples/${path}`, import.meta.url));
export const inUtf16 = (text) => Buffer.from(`\uFEFF${text}`, 'utf16le');

/** `2027-03-15 04:22-09:10 10:10-12:00 F 101`. */
export function dutyText({ name, parts }) {
  const times = parts.map(({ start, end }) => `${start.slice(11, 16)}-${end.slice(11, 16)}`);
  return [parts[0].start.slice(0, 10), ...times, name ?? parts[0].name].filter(Boolean).join(' ');
}

/** The duties of a source or, where it has none, its question or error. */
export function dutiesIn(source, answers) {
  const outcome = readRoster(source, TODAY, answers);
  return outcome.found?.duties.map(dutyText) ?? outcome;
}

export const reasonsIn = (source) => readRoster(source, TODAY).found.skipped.map(({ reason }) => reason);
