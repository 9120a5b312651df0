import { randomUUID } from 'node:crypto';
import { contentTags } from '@driver-health/core/content/copies';
import { expect, test } from 'vitest';
import { readWholeList } from '../src/content/lists';
import { serverForFile, setClock } from './support/hooks';
import { bodyFor } from './support/records';

const server = await serverForFile();
const [editor, driver] = [await server.editor(), await server.register()];
const create = async (fields = {}) => (await editor.post('/content', bodyFor('content', fields))).body;
const read = async (path: string, client = driver) => (await client.get(`/content${path}`)).body;
const idsOf = (items) => items.map(({ id }) => id);

const archive = [];
while (archive.length < 20) archive.push(await create({ body: 'x'.repeat(30_000) }));

test('the tags are those of the lists that the user gets, and only a changed list gets another', async () => {
  await create({ type: 'tip', status: 'draft' });
  for (const client of [driver, editor])
    expect(await read('/tags', client)).toEqual(contentTags(await read('', client)));

  const before = await read('/tags');
  await create({ type: 'welfare' });
  const after = await read('/tags');
  expect(Object.keys(after).filter((type) => after[type] !== before[type])).toEqual(['welfare']);
  expect(JSON.stringify(after).length).toBeLessThan(200);
});

test('an outline is the list without its texts, and can begin after a time', async () => {
  const whole = await read('?type=newsletter');
  expect(await read('/outline?type=newsletter')).toEqual(whole.map((item) => ({ ...item, body: undefined })));
  setClock(Date.now() + 1000);
  const issue = await create();
  expect(idsOf(await read(`/outline?type=newsletter&since=${whole[0].updatedAt}`))).toEqual([issue.id]);
});

test('texts come in the order asked until an answer is full, without drafts or deleted items', async () => {
  const draft = await create({ status: 'draft' });
  const ids = [randomUUID(), draft.id, archive[7].id, archive[2].id, archive[9].id];
  expect(await read(`/texts?ids=${ids}`)).toEqual([archive[7], archive[2]]);
  expect(idsOf(await read('/outline'))).not.toContain(draft.id);
  expect(await read(`/texts?ids=${draft.id}`, editor)).toEqual([draft]);
});

test.each(['texts?ids=one,two', `texts?ids=${Array(51).fill(archive[0].id)}`, 'outline?since=yesterday'])(
  'a query that cannot be served is refused (%#)',
  async (query) => expect((await read(`/${query}`)).error.code).toBe('invalid'),
);

test('a whole list is read only as it is sent, so its size does not decide the memory needed', async () => {
  const listed = idsOf(await read('?type=newsletter'));
  const sent = [];
  for await (const items of readWholeList(server.db, { role: 'driver', type: 'newsletter' })) {
    if (sent.length === 0) await editor.delete(`/content/${listed.at(-1)}`);
    sent.push(...items.map((text) => JSON.parse(text).id));
  }
  expect(sent).toEqual(listed.slice(0, -1));
});
