import { randomInt, randomUUID } from 'node:crypto';
import { STARTER_CONTENT } from '@driver-health/core/content/starter';
import { tap } from './screen';

/** The tests of a worker share one server, so each makes its own titles. */
export const uniqueTitle = (words) => `${words} ${randomUUID().slice(0, 6)}`;

export const publish = (editor, type, fields) =>
  editor.api.post('/content', {
    type,
    title: uniqueTitle(`A ${type}`),
    body: 'Some text.',
    category: '',
    status: 'published',
    ...fields,
  });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** A row's name starts with its title. */
export const button = (page, name) => page.getByRole('button', { name });

export const choose = (page, name) => tap(page, name, 'radio');

export const goBack = (page) => tap(page, 'Back', 'button');

const WORDS = STARTER_CONTENT.flatMap(({ body }) => body.match(/[a-z]+/gi) ?? []);

/** Words drawn at random, which compress no better than prose. */
export function longText(characters) {
  const words = Array.from({ length: characters / 2 }, () => WORDS[randomInt(WORDS.length)]);
  return words.join(' ').slice(0, characters);
}

export async function publishArchive(editor, issues, characters) {
  for (let count = 0; count < issues; count++)
    await publish(editor, 'newsletter', { body: longText(characters) });
}
