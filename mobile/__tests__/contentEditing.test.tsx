import { STARTER_CONTENT } from '@driver-health/core/content/starter';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { api, letTimePass, reconnect, startApp, startAppAs } from './support/appOnFake';
import { press } from './support/screen';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function tap(name, role = 'button') {
  await press(name, role);
  await letTimePass(250);
}

async function editorInTip() {
  const tip = api.saveContent({ type: 'tip', title: 'Water', body: 'Drink.', status: 'published' });
  const editor = api.addEditor();
  await startAppAs(editor, '/editor');
  await letTimePass();
  await tap(/^Water/);
  await screen.findByLabelText('Text');
  const colleagueSaves = (fields) => act(async () => void api.saveContent({ ...tip, ...fields }));
  return { tip, editor, colleagueSaves, stored: () => api.content.get(tip.id) };
}

async function expectKept(text) {
  await tap(/Only on this device$/);
  expect(await screen.findByLabelText('Text')).toHaveDisplayValue(text);
}

describe('a save from an older copy', () => {
  test('asks, and leaves the colleague’s text and withdrawal standing', async () => {
    const { colleagueSaves, stored } = await editorInTip();
    await type('Title', 'Water, often');
    await colleagueSaves({ body: 'Rewritten.', status: 'draft' });
    await tap('Save');
    expect(screen.getByText(/They changed the text\. They withdrew it\./)).toBeOnTheScreen();
    expect(stored().title).toBe('Water');
    await tap('Keep both changes');
    expect(stored()).toMatchObject({ title: 'Water, often', body: 'Rewritten.', status: 'draft' });
    expect(screen.queryByText('Not saved yet')).toBeNull();
  });

  test('shows the colleague’s text, and replaces it only on request', async () => {
    const { colleagueSaves, stored } = await editorInTip();
    await type('Text', 'Mine.');
    await colleagueSaves({ body: 'Theirs.' });
    await tap('Save');
    await tap('Keep editing');
    expect(await screen.findByText('Theirs.')).toBeOnTheScreen();
    expect(stored().body).toBe('Theirs.');
    await tap('Save');
    await tap('Replace with mine');
    expect(stored().body).toBe('Mine.');
  });
});

describe('typed text outlasts', () => {
  test('the item’s deletion, and is saved as new', async () => {
    const { tip, stored } = await editorInTip();
    await type('Text', 'Mine.');
    await act(async () => api.deleteContent(tip.id));
    await tap('Save');
    await tap('Save as new');
    expect(stored()).toMatchObject({ title: 'Water', body: 'Mine.' });
  });

  test('a failed save and a closed app, and still knows the version that it came from', async () => {
    const { colleagueSaves } = await editorInTip();
    await type('Text', 'Mine.');
    api.fail('PUT /content', 1);
    await tap('Save');
    await colleagueSaves({ body: 'Theirs.' });
    await startApp('/editor');
    await expectKept('Mine.');
    await tap('Save');
    expect(screen.getByText('A colleague has saved this meanwhile')).toBeOnTheScreen();
  });

  test('the sign-in, and is not shown to the next user', async () => {
    const { tip, editor } = await editorInTip();
    await type('Text', 'Mine.');
    api.endSignIns(editor);
    await tap('Save');
    await screen.findByLabelText('Password');

    await startAppAs(api.addEditor(), `/edit-content?type=tip&id=${tip.id}`);
    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Drink.');
    await startAppAs(editor, '/editor');
    await expectKept('Mine.');
  });

  test('the role', async () => {
    const { editor } = await editorInTip();
    await type('Text', 'Mine.');
    editor.role = 'driver';
    await reconnect();
    expect(screen.queryByLabelText('Text')).toBeNull();
    editor.role = 'editor';
    await startAppAs(editor, '/editor');
    await expectKept('Mine.');
  });
});

test('signing out asks before it deletes an unsent text', async () => {
  await editorInTip();
  await type('Text', 'Mine.');
  await startApp('/settings');
  await tap('Sign out');
  expect(screen.getByText('1 change not sent yet')).toBeOnTheScreen();
});

test('discarded text is not kept', async () => {
  await editorInTip();
  await type('Text', 'Mine.');
  await tap('Back');
  await tap('Discard');
  await tap(/^Water/);
  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Drink.');
});

describe('during a slow save', () => {
  async function savingSlowly() {
    const desk = await editorInTip();
    api.delay(5000, 'PUT /content', 1);
    await type('Text', 'One.');
    await tap('Save');
    return desk;
  }

  test('what is typed stays in the form, for the next save', async () => {
    const { stored } = await savingSlowly();
    await type('Text', 'One. Two.');
    await letTimePass(5000);
    expect(screen.getByText(/^Saved without what you typed meanwhile/)).toBeOnTheScreen();
    expect(stored().body).toBe('One.');
    await tap('Save');
    expect(stored().body).toBe('One. Two.');
  });

  test('leaving offers no Discard that could not be kept, and the save ends by itself', async () => {
    const { stored } = await savingSlowly();
    await tap('Back');
    expect(screen.queryByText('Discard')).toBeNull();
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    await letTimePass(5000);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect([stored().body, screen.queryByText('Not saved yet')]).toEqual(['One.', null]);
  });
});

test('publishing a starter offer untouched asks, and names the lines', async () => {
  const { id } = api.saveContent(STARTER_CONTENT.find((item) => item.type === 'welfare'));
  await startAppAs(api.addEditor(), `/edit-content?type=welfare&id=${id}`);
  await tap('Published', 'radio');
  await tap('Publish');
  expect(screen.getByText(/“Before publishing, replace this line”, “Who:”, “Phone:”/)).toBeOnTheScreen();
  await tap('Keep editing');
  expect(api.content.get(id).status).toBe('draft');
});
