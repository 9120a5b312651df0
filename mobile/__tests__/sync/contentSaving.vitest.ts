import { randomUUID } from 'node:crypto';
import { startEditing } from '@driver-health/core/content/editing';
import { expect, test } from 'vitest';
import { unsentTexts } from '@/sync/content/unsentTexts';
import { contentList } from '@/sync/views/contentViews';
import { FakeApi } from '../support/fakeApi';
import { signedInPhone } from './support/onFake';

const newTip = () => ({ id: randomUUID(), type: 'tip', title: 'First', body: 'Text.', status: 'published' });

async function editorAtDesk() {
  const api = new FakeApi();
  const editor = api.addEditor();
  const phone = await signedInPhone(api, editor);
  return { api, editor, phone, content: phone.diary.content };
}

test.each([
  ['new', 'First'],
  ['new', 'Second'],
  ['edited', 'First'],
  ['edited', 'Second'],
])(
  'after a lost reply, saving a %s item again as "%s" makes no twin and no conflict',
  async (kind, title) => {
    const { api, phone, content } = await editorAtDesk();
    const tip = newTip();
    const updatedAt = kind === 'new' ? undefined : api.saveContent({ ...tip, title: 'Old' }).updatedAt;
    api.loseReply(kind === 'new' ? 'POST /content' : 'PUT /content');
    await expect(content.save({ ...tip, updatedAt })).rejects.toThrow('needs a connection');
    expect(await content.save({ ...tip, updatedAt, title })).toMatchObject({ kind: 'saved' });
    expect([...api.content.values()]).toMatchObject([{ title }]);
    expect(contentList(phone.state, 'tip').items).toMatchObject([{ title }]);
  },
);

test('a colleague’s edit between a lost reply and the next try is not overwritten', async () => {
  const { api, content } = await editorAtDesk();
  const tip = newTip();
  api.loseReply('POST /content');
  await expect(content.save(tip)).rejects.toThrow();
  const theirs = api.saveContent({ ...tip, body: 'Theirs.' });
  expect(await content.save(tip)).toEqual({ kind: 'changed', item: theirs });
});

test('an edit that the server would refuse is refused at its field', async () => {
  const { content } = await editorAtDesk();
  await expect(content.save({ ...newTip(), title: ' ' })).rejects.toMatchObject({ field: 'title' });
});

test.each(['signOut', 'deleteAccount'])('after %s, no key names the editor', async (leaving) => {
  const { editor, phone } = await editorAtDesk();
  await unsentTexts(phone.store, editor.uid).keep(startEditing(randomUUID(), 'tip'));
  await phone.session.actions[leaving](editor.password);
  expect((await phone.store.getAllKeys()).filter((key) => key.includes(editor.uid))).toEqual([]);
});
