import { randomUUID } from 'node:crypto';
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

export const openTab = (page, name) => tap(page, name, 'tab');

/** A row's name starts with its title. */
export const button = (page, name) => page.getByRole('button', { name });

export const choose = (page, name) => tap(page, name, 'radio');

export const goBack = (page) => tap(page, 'Back');
