import { randomUUID } from 'node:crypto';
import { STARTER_CONTENT } from '@driver-health/core/content/starter';
import { contentSchema } from '@driver-health/core/schemas/content';
import { describe, expect, test } from 'vitest';
import { inParallel, tally, type Client } from './support/client';
import { databaseForTest, serverForFile, serverForTest, setClock } from './support/hooks';
import { bodyFor } from './support/records';

const server = await serverForFile();
const [editor, driver] = [await server.editor(), await server.register()];
const create = async (fields = {}) => (await editor.post('/content', bodyFor('content', fields))).body;
const idsFor = async (client: Client, query = '') =>
  (await client.get(`/content${query}`)).body.map(({ id }) => id);

describe('items', () => {
  test('drivers never get drafts', async () => {
    const draft = contentSchema.parse(await create({ id: undefined, status: 'draft' }));
    expect(draft.publishedAt).toBeNull();
    expect(await idsFor(editor, '?type=newsletter')).toContain(draft.id);
    expect(await idsFor(editor, '?type=tip')).not.toContain(draft.id);
    expect(await idsFor(driver, '?status=draft')).not.toContain(draft.id);
    expect((await driver.put('/content-progress', { contentId: draft.id })).status).toBe(404);
  });

  test('a repeated POST makes no second item', async () => {
    const body = bodyFor('content');
    expect(tally(await inParallel(5, () => editor.post('/content', body)))).toEqual({ 201: 1, 200: 4 });
    expect((await idsFor(driver)).filter((id) => id === body.id)).toHaveLength(1);
  });

  test('newsletters come newest first, and keep their date when edited or published again', async () => {
    const older = await create();
    setClock(Date.now() + 1000);
    const newer = await create();
    setClock(Date.now() + 1000);
    const { updatedAt } = (await editor.put(`/content/${older.id}`, { ...older, status: 'draft' })).body;
    setClock(Date.now() + 1000);
    const { body } = await editor.put(`/content/${older.id}`, { ...older, updatedAt, title: 'Corrected' });
    expect(body).toEqual({ ...older, title: 'Corrected', updatedAt: new Date().toISOString() });
    expect((await idsFor(driver, '?type=newsletter')).slice(0, 2)).toEqual([newer.id, older.id]);
  });

  test('the longest body is saved in any script, and a longer one refused at the field', async () => {
    expect((await create({ body: '語'.repeat(50_000) })).body).toHaveLength(50_000);
    expect((await create({ body: 'x'.repeat(50_001) })).error.field).toBe('body');
  });

  test('an image on another host is refused', async () => {
    expect((await create({ imageUrl: '//example.org/a.png' })).error.field).toBe('imageUrl');
  });

  test('a deleted item takes its marks along, and cannot be edited or marked', async () => {
    const item = await create();
    const mark = () => driver.put('/content-progress', { contentId: item.id, readAt: item.updatedAt });
    await mark();
    expect((await editor.delete(`/content/${item.id}`)).status).toBe(204);
    expect((await driver.get('/content-progress')).body).toEqual([]);
    expect([(await mark()).status, (await editor.put(`/content/${item.id}`, item)).status]).toEqual([
      404, 404,
    ]);
  });
});

describe('two editors', () => {
  const edit = (item, fields) => editor.put(`/content/${item.id}`, { ...item, ...fields });

  test('a save from an older version changes nothing, and is given the present one', async () => {
    const opened = await create();
    const { body: theirs } = await edit(opened, { body: 'Rewritten.', status: 'draft' });
    expect(await edit(opened, { title: 'Mine' })).toMatchObject({
      status: 409,
      body: { error: { code: 'changed_meanwhile', conflict: theirs } },
    });
    expect((await editor.get(`/content/texts?ids=${opened.id}`)).body).toEqual([theirs]);
    expect((await edit(theirs, { title: 'Mine' })).status).toBe(200);
  });

  test('of several saves from one version, one wins, even within a millisecond', async () => {
    setClock(Date.now());
    const opened = await create();
    expect(tally(await inParallel(6, (index) => edit(opened, { title: `Title ${index}` })))).toEqual({
      200: 1,
      409: 5,
    });
  });

  test('a save that names no version replaces whatever is there', async () => {
    const opened = await create();
    await edit(opened, { title: 'Theirs' });
    expect((await edit(opened, { title: 'Mine', updatedAt: undefined })).body.title).toBe('Mine');
  });
});

test("marks are one's own; an absent one stays and null clears it", async () => {
  const [reader, { id: contentId }] = [await server.register(), await create()];
  const [readAt, completedAt] = ['2025-03-16T00:30:00+01:00', '2025-03-16T08:00:00-05:00'];
  const mark = async (fields: object) =>
    (await reader.put('/content-progress', { contentId, ...fields })).body;
  expect(await mark({ readAt })).toEqual({ contentId, readAt, completedAt: null });
  expect(await mark({ completedAt })).toEqual({ contentId, readAt, completedAt });
  expect(await mark({})).toEqual({ contentId, readAt, completedAt });
  expect(await mark({ completedAt: null })).toEqual({ contentId, readAt, completedAt: null });
  expect((await mark({ contentId: randomUUID() })).error.code).toBe('not_found');
  expect((await reader.get('/content-progress')).body).toEqual([{ contentId, readAt, completedAt: null }]);
  expect((await editor.get('/content-progress')).body).toEqual([]);
});

test("starter content is loaded once, so an editor's changes and deletions outlast a restart", async () => {
  const database = await databaseForTest();
  const first = await serverForTest({}, database);
  const author = await first.editor();
  expect(await idsFor(author)).toHaveLength(STARTER_CONTENT.length);
  const tips = (await author.get('/content?type=tip')).body;
  expect(tips).toMatchObject(STARTER_CONTENT.filter(({ type }) => type === 'tip'));
  await author.delete(`/content/${tips[0].id}`);
  const { body: edited } = await author.put(`/content/${tips[1].id}`, { ...tips[1], title: 'Ours' });
  await first.close();

  const reader = await (await serverForTest({}, database)).register();
  expect((await reader.get('/content?type=tip')).body).toEqual([edited, ...tips.slice(2)]);
});
