import type { ContentStatus, ContentType } from '../choices';
import { readOptional, readWhole } from '../input/numbers';
import type { Reading } from '../input/reading';
import { readName, UNSTORABLE } from '../input/text';
import { LIMITS, limitMessage } from '../limits';
import type { Content } from '../records';
import { CONTACT_SECTION, isExerciseCategory } from './categories';

/** The editor's form, as typed. */
export type ContentTexts = {
  title: string;
  category: string;
  body: string;
  duration: string;
  imageUrl: string | null;
  status: ContentStatus;
};

type Written = 'title' | 'category' | 'body' | 'durationSec' | 'imageUrl';
export type ContentReadings = { [K in Written]: Reading<Content[K]> };

export function contentTexts(type: ContentType, item?: Content): ContentTexts {
  return {
    title: item?.title ?? '',
    category: item?.category ?? '',
    body: item?.body ?? (type === 'welfare' ? `\n\n${CONTACT_SECTION}` : ''),
    duration: String(item?.durationSec ?? ''),
    imageUrl: item?.imageUrl ?? null,
    status: item?.status ?? 'draft',
  };
}

function readLine(text: string, label: string): Reading<string> {
  const { value, error } = readName(text);
  return error === undefined ? { value } : { error: error.replace('name', label) };
}

/** A word processor writes line breaks, page breaks and some hyphens as control characters, which nobody can see. */
export function storableText(pasted: string): string {
  return pasted
    .replace(/\r\n?|[\v\f\x85\u2028\u2029]/g, '\n')
    .replaceAll('\x1e', '-')
    .split(UNSTORABLE)
    .join('')
    .trim();
}

function readBody(text: string): Reading<string> {
  const body = storableText(text);
  if (body === '') return { error: 'Enter the text.' };
  return body.length > LIMITS.contentBody.max ? { error: limitMessage(LIMITS.contentBody) } : { value: body };
}

const readSeconds = (text: string): Reading<number> => readWhole(text, LIMITS.durationSec);

/** An exercise needs its group, its picture and its duration; everything else may go without. */
export function readContent(type: ContentType, texts: ContentTexts): ContentReadings {
  const { category, imageUrl, duration } = texts;
  const shared = { title: readLine(texts.title, 'title'), body: readBody(texts.body) };
  if (type === 'exercise') {
    return {
      ...shared,
      category: isExerciseCategory(category) ? { value: category } : { error: 'Choose a category.' },
      imageUrl: imageUrl === null ? { error: 'Choose a picture.' } : { value: imageUrl },
      durationSec: readSeconds(duration),
    };
  }
  return {
    ...shared,
    category: category.trim() === '' ? { value: '' } : readLine(category, 'category'),
    imageUrl: { value: imageUrl },
    durationSec: readOptional(duration, readSeconds),
  };
}
