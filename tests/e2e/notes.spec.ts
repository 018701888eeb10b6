import { plainText } from '@/core/notes/document';
import { checklist, createNote, noteBody, paragraph } from '../support/notes';
import { expect, test, type App } from './harness';

test.use({ appOptions: { path: null } });

const button = ({ page }: App, name: string) => page.getByRole('button', { name, exact: true });

async function startNote(app: App) {
  await app.open('/library/notes');
  await button(app, 'New note').first().click();
  await expect(noteBody(app.page)).toBeFocused();
}

async function openNote(app: App, content: { type: string }[]) {
  const note = await createNote(app.workspace, 'Lyrics', content);
  await app.open(`/item/note/${note.id}`);
  return note;
}

async function storedNote(app: App) {
  return (await app.workspace.items.ofKind('note'))[0];
}

async function storedText(app: App) {
  const note = await storedNote(app);
  return note && plainText(note.payload.doc);
}

async function format(app: App, name: string, pressed = true) {
  await button(app, name).click();
  await expect(button(app, name)).toHaveAttribute('aria-pressed', String(pressed));
}

test('a ticked item is still ticked after a kill @check-2', async ({ app }) => {
  const { page } = app;
  const boxes = noteBody(page).getByRole('checkbox');
  await startNote(app);
  await format(app, 'Checklist');
  await page.keyboard.type('Strings\nCapo\nPicks');
  await page.getByRole('textbox', { name: 'Title' }).fill('Gig bag');
  await noteBody(page).getByRole('checkbox', { name: 'Capo' }).check();
  await expect(noteBody(page), 'a tick does not raise the keyboard').not.toBeFocused();
  await expect
    .poll(async () => (await app.workspace.library.recent(1))[0]?.preview)
    .toMatchObject({ ticked: 1 });

  await app.restart('/library/notes');
  await expect(page.getByRole('article')).toContainText('1 of 3');
  await button(app, 'Gig bag').click();
  await expect(boxes).toHaveCount(3);
  expect(await boxes.evaluateAll((all: HTMLInputElement[]) => all.map((box) => box.checked))).toEqual([
    false,
    true,
    false,
  ]);
});

test('a kill after 10 s of steady typing loses at most 2 s', async ({ app }) => {
  const { page } = app;
  // The page's clock moves only with the keys, so a busy machine changes nothing.
  await page.clock.install();
  await startNote(app);
  await page.clock.pauseAt(Date.now() + 60_000);
  const typed = 'The-tide-comes-in-over-the-harbour-wall-at-six-ten';
  const msPerKey = 10_000 / typed.length;
  for (const [index, key] of [...typed].entries()) {
    await page.keyboard.type(key);
    await page.clock.runFor(msPerKey);
    const olderThanTwoSeconds = typed.slice(0, Math.max(0, index - 2000 / msPerKey));
    await expect.poll(async () => (await storedText(app)) ?? '').toContain(olderThanTwoSeconds);
  }
  await app.restart('/');
  expect(await storedText(app)).toContain(typed.slice(0, -2000 / msPerKey - 1));
});

test('the last key before Back or closing the window is saved @phone', async ({ app }) => {
  const { page } = app;
  await startNote(app);
  await page.keyboard.type('Before leaving');
  await button(app, 'Back').click();
  await expect(page.getByRole('article')).toContainText('Before leaving');

  await page.getByRole('article').getByRole('button').first().click();
  await noteBody(page).click();
  await page.keyboard.press('End');
  await page.keyboard.type(', and closing');
  page.on('dialog', (dialog) => dialog.accept());
  await page.close({ runBeforeUnload: true });
  await expect.poll(() => storedText(app)).toBe('Before leaving, and closing');
});

test('a full disk shows an error and keeps both texts', async ({ app }) => {
  const { page } = app;
  await openNote(app, [paragraph('Stored')]);
  await noteBody(page).click();
  await app.setFreeBytes(0);
  await page.keyboard.type(' and unsaved');
  await expect(page.getByRole('alert')).toContainText(/space|full/i);
  await expect(noteBody(page)).toHaveText('Stored and unsaved');
  expect(await storedText(app)).toBe('Stored');

  await app.setFreeBytes(null);
  await expect.poll(() => storedText(app)).toBe('Stored and unsaved');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an untouched new note leaves nothing', async ({ app }) => {
  await startNote(app);
  await noteBody(app.page).click();
  await button(app, 'Back').click();
  await expect(app.page.getByText('Nothing here yet')).toBeVisible();
  expect(await storedNote(app)).toBeUndefined();
});

test('the toolbar formats, undoes and redoes without taking the caret', async ({ app }) => {
  const { page } = app;
  const body = noteBody(page);
  await startNote(app);
  await format(app, 'Heading');
  await page.keyboard.type('Set list\n');
  await format(app, 'Bold');
  await page.keyboard.type('loud');
  await format(app, 'Bold', false);
  await format(app, 'Italic');
  await page.keyboard.type('soft');
  await format(app, 'Numbered list');
  await expect(body.locator('h1')).toHaveText('Set list');
  await expect(body.locator('ol strong')).toHaveText('loud');
  await expect(body.locator('ol em')).toHaveText('soft');

  await button(app, 'Undo').click();
  await expect(body.locator('ol')).toHaveCount(0);
  await button(app, 'Redo').click();
  await expect(body.locator('ol')).toHaveText('loudsoft');
  await expect
    .poll(async () => (await storedNote(app))?.payload.doc.content?.map(({ type }) => type))
    .toEqual(['heading', 'orderedList']);
});

test('markup in a note stays text, and each paragraph has its own direction', async ({ app }) => {
  const markup = '</script><img src=x onerror="alert(1)"> `${1}` </body>';
  await openNote(app, [
    paragraph(markup),
    paragraph('مرحبا بالعالم'),
    checklist({ שלום: false, Hello: false }),
  ]);
  const body = noteBody(app.page);
  await expect(body.locator('p').first()).toHaveText(markup);
  const directions = await body
    .locator(':scope > p, li')
    .evaluateAll((all) => all.map((each) => getComputedStyle(each).direction));
  expect(directions).toEqual(['ltr', 'rtl', 'rtl', 'ltr']);
});

test('pasted HTML keeps its formatting and loads nothing', async ({ app }) => {
  const { page } = app;
  await startNote(app);
  const requests: string[] = [];
  page.on('request', (request) => request.url().includes('pasted') && requests.push(request.url()));
  const outside = new URL('/pasted', app.url).href;
  await page.evaluate(
    (html) =>
      navigator.clipboard.write([
        new ClipboardItem({ 'text/html': new Blob([html], { type: 'text/html' }) }),
      ]),
    `<h2>Verse</h2><p><b>Bold</b> <a href="${outside}">link</a><img src="${outside}.png"></p><iframe src="${outside}"></iframe>`,
  );
  await page.keyboard.press('ControlOrMeta+V');
  await expect(noteBody(page).locator('h2')).toHaveText('Verse');
  await expect(noteBody(page).locator('strong')).toHaveText('Bold');
  await expect(page.getByText('Only text is pasted')).toBeVisible();
  await expect.poll(() => storedText(app)).toBe('Verse\nBold link');
  expect(requests).toEqual([]);
});

test('plain text keeps its blank lines, in and out', async ({ app }) => {
  const { page } = app;
  const verses = 'First verse\nsecond line\n\nChorus';
  await startNote(app);
  await page.evaluate((text) => navigator.clipboard.writeText(text), verses);
  await page.keyboard.press('ControlOrMeta+V');
  await expect(noteBody(page).locator('p')).toHaveText(verses.split('\n'));
  await page.keyboard.type('!');
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('ControlOrMeta+C');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${verses}!`);
});

for (const [name, unknown] of Object.entries({
  node: { type: 'poll', content: [paragraph('Which key?')] },
  attribute: { ...paragraph('Which key?'), attrs: { colour: 'red' } },
})) {
  test(`a note with an unknown ${name} can be read, and is never saved over`, async ({ app }) => {
    const { page } = app;
    const { payload } = await openNote(app, [paragraph('Intro'), unknown]);
    await expect(page.getByText('needs a newer version')).toBeVisible();
    await expect(page.getByText('Which key?')).toBeVisible();
    await page.getByRole('textbox', { name: 'Title' }).fill('Renamed');
    await expect.poll(() => storedNote(app)).toMatchObject({ title: 'Renamed', payload });
  });
}

test('a new theme and typeface reach the note without moving the caret', async ({ app }) => {
  const { page } = app;
  const body = noteBody(page);
  const look = () => body.evaluate((element) => getComputedStyle(element).color);
  const faces = () => body.evaluate(() => [...document.fonts].length);
  await startNote(app);
  await page.keyboard.type('tide');
  await expect.poll(faces).toBe(3);
  // The editor puts back a caret that moves in the very instant of typing.
  await expect.poll(() => storedNote(app)).toBeTruthy();
  await page.keyboard.press('Home');
  const before = await look();

  // Kalam has no italic.
  await app.workspace.settings.update({ theme: 'dark', typeface: 'kalam' });
  await expect.poll(look).not.toBe(before);
  await expect.poll(faces).toBe(2);
  await page.keyboard.type('High ');
  await expect(body).toHaveText('High tide');
});

test('an edit from another window appears, and later typing builds on it', async ({ app }) => {
  const note = await openNote(app, [paragraph('One')]);
  await expect(noteBody(app.page)).toHaveText('One');
  const doc = { type: 'doc', content: [paragraph('Zero'), paragraph('One')] };
  await app.workspace.items.save<'note'>(note.id, note.version, {
    title: 'Lyrics',
    payload: { doc, attachments: [] },
  });
  await noteBody(app.page).getByText('Zero').click();
  await app.page.keyboard.type('!');
  await expect.poll(() => storedText(app)).toBe('Zero!\nOne');
});
