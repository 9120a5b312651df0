import { randomUUID } from 'node:crypto';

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

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const goBack = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();
