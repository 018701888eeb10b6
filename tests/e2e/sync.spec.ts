import { randomBytes } from 'node:crypto';
import { MIN_FREE_BYTES } from '@/core/media/blobs';
import { bytesSource, uploadAttachment } from '@/core/media/upload';
import { addNote } from '../support/library';
import { noteBody } from '../support/notes';
import { editNote, noteTexts, pair } from '../support/sync/steps';
import { expect, test, type App } from './harness';
import { button, card } from './support/library';

const DAY_MS = 86_400_000;

const field = ({ page }: App, name: string) => page.getByRole('textbox', { name, exact: true });
const count = ({ page }: App, name: string) => page.getByRole('group', { name, exact: true });

async function expectSummary(app: App, counts: Record<string, number>) {
  await expect(app.page.getByText(/^Synced with/)).toBeVisible();
  for (const [name, value] of Object.entries(counts))
    await expect(count(app, name)).toHaveText(`${value}${name}`);
}

async function shownOn({ page }: App) {
  const shown = page.getByRole('group', { name: 'Pairing code' });
  return {
    code: await shown.getByText(/^\d{6}$/).innerText(),
    address: await shown.getByText(/:\d+$/).innerText(),
  };
}

async function typeInNote(app: App, id: string, text: string) {
  await app.open(`/item/note/${id}`);
  await noteBody(app.page).click();
  await app.page.keyboard.press('ControlOrMeta+End');
  await app.page.keyboard.type(text);
  await expect.poll(() => noteTexts(app.workspace)).toEqual([`Verse${text}`]);
}

test('Sync now between unpaired devices makes no connection @check-9', async ({ launch }) => {
  const [phone, laptop] = await Promise.all([launch({ path: '/sync' }), launch({ path: '/sync' })]);
  await addNote(phone.workspace, 'Private');
  // The laptop listens and shows a code, so it could be reached.
  await button(laptop.page, 'Pair new').click();
  const { code } = await shownOn(laptop);

  await button(phone.page, 'Sync now').click();
  await expect(phone.page.getByRole('alert')).toContainText('no connection was made');
  expect((await phone.workspace.sync.status()).addresses).toEqual([]);
  expect(await laptop.workspace.sync.status()).toMatchObject({ offer: { state: 'open', code }, results: [] });
  expect(await noteTexts(laptop.workspace)).toEqual([]);
});

test('pairing by code, then a note edited on both devices is kept twice @check-10', async ({ launch }) => {
  test.slow();
  const [phone, laptop] = await Promise.all([
    launch({ path: '/sync' }),
    launch({ path: '/sync', clockOffsetMs: DAY_MS }),
  ]);
  const note = await addNote(phone.workspace, 'Harbour song', 'Verse');
  for (const { page } of [phone, laptop]) await button(page, 'Pair new').click();
  const { code, address } = await shownOn(laptop);
  await field(phone, 'Code').fill(code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]!));
  await button(phone.page, 'Type an address').click();
  await field(phone, 'Address').fill(address);
  await button(phone.page, 'Pair').click();
  for (const { page } of [phone, laptop]) {
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText('Not synced yet')).toBeVisible();
  }
  await button(phone.page, 'Sync now').click();
  await expectSummary(phone, { Sent: 1, Received: 0, Conflicts: 0 });
  await expectSummary(laptop, { Sent: 0, Received: 1 });

  for (const text of ['a', 'b', 'c', 'Verse']) await editNote(phone.workspace, note.id, text);
  await typeInNote(phone, note.id, ' by phone');
  await typeInNote(laptop, note.id, ' by laptop');
  await laptop.open('/library/notes');
  await expect(laptop.page.getByRole('article')).toHaveCount(1);
  await phone.open('/sync');
  await button(phone.page, 'Sync now').click();

  await expectSummary(phone, { Conflicts: 1 });
  await expect(card(laptop.page, 'Harbour song (conflict)')).toContainText('Verse by laptop');
  await expect(card(laptop.page, 'Verse by phone')).not.toContainText('(conflict)');
  await button(phone.page, 'Harbour song (conflict)').click();
  await expect(noteBody(phone.page)).toHaveText('Verse by laptop');

  await button(phone.page, 'Back').click();
  await button(phone.page, 'Sync now').click();
  await expectSummary(phone, { Conflicts: 0, Sent: 0, Received: 0 });
  expect(await noteTexts(phone.workspace)).toEqual(['Verse by laptop', 'Verse by phone']);
});

test('when nothing is found the wait ends, and a wrong code is refused on both devices', async ({
  launch,
}) => {
  const [phone, laptop] = await Promise.all([launch({ path: '/sync' }), launch({ path: '/sync' })]);
  for (const { page } of [phone, laptop]) await button(page, 'Pair new').click();
  const { code, address } = await shownOn(laptop);
  await field(phone, 'Code').fill([...code].map((digit) => (Number(digit) + 1) % 10).join(''));
  await button(phone.page, 'Pair').click();
  await expect(phone.page.getByRole('alert')).toContainText('same network');

  await field(phone, 'Address').fill(address);
  await field(phone, 'Address').press('Enter');
  for (const { page } of [phone, laptop])
    await expect(page.getByRole('alert')).toContainText('did not match');
  await button(laptop.page, 'New code').click();
  await field(phone, 'Code').fill((await shownOn(laptop)).code);
  await field(phone, 'Code').press('Enter');
  await expect(phone.page.getByText('Not synced yet')).toBeVisible();
});

test('a search can be cancelled, an address typed, skipped media is named, and a device unpaired', async ({
  launch,
}) => {
  const [phone, laptop] = await Promise.all([launch({ path: '/sync' }), launch({ path: '/sync' })]);
  await pair(laptop.workspace, phone.workspace);
  const { id } = await uploadAttachment(laptop.workspace.media, bytesSource(randomBytes(2 << 20)), {
    extension: 'png',
  });
  await addNote(laptop.workspace, 'Panorama', 'wide', null, [id]);
  await addNote(laptop.workspace, 'Chorus');
  await phone.setFreeBytes(MIN_FREE_BYTES + (1 << 20));
  await laptop.kill();

  await button(phone.page, 'Sync now').click();
  await button(phone.page, 'Cancel').click();
  await expect(phone.page.getByText('The sync was cancelled.')).toBeVisible();
  await button(phone.page, 'Sync now').click();
  await expect(phone.page.getByRole('alert')).toContainText('was not found');

  await laptop.restart('/sync');
  await field(phone, 'Address').fill(await laptop.page.getByText(/^127\.0\.0\.1:\d+$/).innerText());
  await button(phone.page, 'Try again').click();
  await expectSummary(phone, { Received: 1 });
  await expect(phone.page.getByText('Panorama')).toBeVisible();
  await expect(phone.page.getByText('Skipped: not enough free space')).toBeVisible();

  await phone.page.getByRole('button', { name: /^Unpair / }).click();
  await button(phone.page, 'Unpair').click();
  await expect(phone.page.getByText('No paired devices yet')).toBeVisible();
});

test('a note that is being typed in while sync changes it keeps both texts', async ({ launch }) => {
  const [phone, laptop] = await Promise.all([launch({ path: null }), launch({ path: null })]);
  await pair(laptop.workspace, phone.workspace);
  const note = await addNote(phone.workspace, 'Harbour song', 'Verse');
  await laptop.workspace.sync.run();
  await editNote(laptop.workspace, note.id, 'From the laptop');

  await phone.open(`/item/note/${note.id}`);
  await noteBody(phone.page).click();
  await phone.page.keyboard.type(' still');
  await laptop.workspace.sync.run();
  await phone.page.keyboard.type(' typing');
  await expect
    .poll(() => noteTexts(phone.workspace))
    .toEqual(expect.arrayContaining(['From the laptop', 'Verse still typing']));
});
