import type { Locator, Page } from '@playwright/test';
import { formatRgb } from 'culori';
import { plainText } from '@/core/notes/document';
import { en } from '@/i18n/en';
import { THEMES } from '@/theme/themes';
import { dress } from '../gallery/dress';
import { noteBody } from '../support/notes';
import { expect, test } from './harness';
import { addNote, button, card, choose } from './support/library';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const title = (page: Page) => page.getByRole('heading', { level: 1 }).filter({ visible: true });
const rgb = (color: string) => formatRgb(color)!;

async function expectDarkLora(text: Locator) {
  await expect(text).toHaveCSS('color', rgb(THEMES.dark.colors.text));
  await expect(text).toHaveCSS('font-family', /^"?lora/);
}

test('Dark and another typeface reach every screen without a restart @check-11', async ({ app }) => {
  const { page } = app;
  await addNote(app, 'Harbour song', 'The ropes remember');
  await card(page, 'Harbour song').waitFor();
  await page.evaluate('window.neverReloaded = true');

  await page.getByLabel('Settings').click();
  await expect(page.getByRole('radiogroup', { name: 'Theme' }).getByRole('radio')).toHaveCount(10);
  await expect(page.getByRole('radiogroup', { name: 'Typeface' }).getByRole('radio')).toHaveCount(17);
  await radio(page, 'Dark').click();
  await expect(radio(page, 'Kalam')).toBeChecked();
  await radio(page, 'Lora').click();
  await expectDarkLora(title(page));

  await button(page, 'Back').click();
  await expectDarkLora(title(page));
  await page.getByRole('link', { name: 'Notes' }).click();
  await expectDarkLora(card(page, 'Harbour song').getByText('Harbour song'));
  await button(page, 'Harbour song').click();
  await expectDarkLora(page.getByRole('textbox', { name: 'Title' }));
  await expect(noteBody(page)).toHaveCSS('color', rgb(THEMES.dark.colors.text));
  expect(await page.evaluate('window.neverReloaded')).toBe(true);
});

test('an open note keeps its caret and unsaved text through a change of look @check-11', async ({ app }) => {
  const { page } = app;
  const body = noteBody(page);
  const inkWidth = () =>
    body.evaluate((element) => {
      const range = document.createRange();
      range.selectNodeContents(element.querySelector('p')!);
      return range.getBoundingClientRect().width;
    });
  await app.open('/library/notes');
  await button(page, 'New note').first().click();
  await expect(body).toBeFocused();
  await page.keyboard.type('Low tide');
  for (let step = 0; step < 4; step++) await page.keyboard.press('ArrowLeft');
  const widthBefore = await inkWidth();

  await dress(app, { theme: 'dark', typeface: 'courierPrime' });
  await expect(body).toHaveCSS('color', rgb(THEMES.dark.colors.text));
  await expect.poll(inkWidth).toBeGreaterThan(widthBefore + 3);
  await dress(app, { theme: 'earth', language: 'ar' });
  await page.keyboard.type('spring ');

  await expect
    .poll(async () =>
      (await app.workspace.items.ofKind('note')).map((note) => plainText(note.payload.doc).trim()),
    )
    .toEqual(['Low spring tide']);
});

test("a note's faces follow its own letters, also where the interface is in the system's", async ({
  launch,
}) => {
  const app = await launch({ settings: { language: 'ja', typeface: 'courierPrime' }, path: null });
  const { id } = await addNote(app, 'Widths', 'iiii mmmm');
  await app.open(`/item/note/${id}`);
  const body = app.page.frameLocator('iframe').getByRole('textbox');
  const isMonospaced = () =>
    body.getByText('iiii').evaluate(({ firstChild }) => {
      const [narrow, wide] = [0, 5].map((start) => {
        const range = document.createRange();
        range.setStart(firstChild!, start);
        range.setEnd(firstChild!, start + 4);
        return range.getBoundingClientRect().width;
      });
      return Math.abs(wide - narrow) < 1;
    });
  await expect.poll(isMonospaced).toBe(true);

  await body.click();
  await app.page.keyboard.press('ControlOrMeta+End');
  await app.page.keyboard.press('Enter');
  await app.page.keyboard.insertText('البحر هادئ');
  await expect(body.getByText('البحر')).toHaveCSS('font-family', /^note-rtl/);
  await expect
    .poll(() => body.evaluate(() => [...document.fonts].map(({ family }) => family)))
    .toContain('note-rtl');
});

test('an open sheet and a half-typed name survive a change of look @check-11', async ({ app }) => {
  const { page } = app;
  await addNote(app, 'Shot list');
  await choose(page, 'Shot list', 'Move');
  const sheet = await page.getByRole('dialog').getByRole('heading').elementHandle();
  await dress(app, { theme: 'dark', typeface: 'lora' });
  await expectDarkLora(page.getByRole('dialog').getByRole('heading'));
  expect(await sheet!.evaluate((heading) => heading.isConnected)).toBe(true);
  await button(page, 'Close').click();

  await choose(page, 'Shot list', 'Rename');
  const field = page.getByRole('dialog').getByRole('textbox');
  await field.fill('Shot li');
  await dress(app, { theme: 'blueprint', language: 'de' });
  await page.keyboard.type('ste');
  await expect(field).toHaveValue('Shot liste');
});

test('a relaunch shows no frame in another theme', async ({ launch }) => {
  const app = await launch({ colorScheme: 'light', settings: { theme: 'passion' }, path: null });
  await app.page.addInitScript(`
    window.seen = new Set();
    (function look() {
      if (document.body) seen.add(getComputedStyle(document.documentElement).backgroundColor);
      const heading = document.querySelector('h1');
      if (heading) seen.add(getComputedStyle(heading).color).add(getComputedStyle(heading).fontFamily.split('-')[0]);
      requestAnimationFrame(look);
    })();
  `);
  // The script is held back until the bare page has been drawn.
  await app.page.route('**/entry-*.js', async (route) => {
    await expect.poll(() => app.page.evaluate('window.seen?.size')).toBeGreaterThan(0);
    await route.continue();
  });
  await app.restart();
  const { ground, text } = THEMES.passion.colors;
  await expect
    .poll(() => app.page.evaluate('[...seen]'))
    .toEqual([rgb(ground), rgb(text), 'playfairDisplay']);
});

test("the look follows the system's scheme, and the typeface the theme, until the user chooses", async ({
  launch,
}) => {
  const app = await launch({ colorScheme: 'dark', path: '/settings' });
  const { page } = app;
  await expect(radio(page, 'Dark')).toBeChecked();
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(radio(page, 'Light')).toBeChecked();

  await radio(page, 'Geist').click();
  await radio(page, 'Earth').click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => app.workspace.settings.get()).toMatchObject({ theme: 'earth', typeface: 'geist' });
  await app.restart('/settings');
  await expect(radio(page, 'Earth')).toBeChecked();
  await expect(title(page)).toHaveCSS('font-family', /geist/);

  await page.getByRole('switch', { name: 'Match the theme' }).click();
  await expect(title(page)).toHaveCSS('font-family', /fraunces/);
});

test('a choice that cannot be saved is taken back, with the cause', async ({ launch }) => {
  const app = await launch({ path: '/settings' });
  await radio(app.page, 'Light').waitFor();
  await app.setFreeBytes(0);
  await radio(app.page, 'Calm').click();
  await expect(app.page.getByText(en.core.errors.diskFull)).toBeVisible();
  await expect(radio(app.page, 'Light')).toBeChecked();
});

test('reduced motion straightens the cards and stills the drawings', async ({ launch }) => {
  const { page } = await launch({ settings: { theme: 'creativity' }, path: '/library/notes' });
  const effects = () =>
    page.evaluate(() => {
      const styles = [...document.querySelectorAll('div')].map((element) => getComputedStyle(element));
      return {
        tilted: styles.some((style) => style.boxShadow !== 'none' && style.transform !== 'none'),
        animated: styles.some((style) => style.animationName !== 'none'),
      };
    });
  await expect.poll(effects).toMatchObject({ animated: true });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(effects).toMatchObject({ animated: false });
  await page.getByRole('link', { name: 'Home' }).click();
  await page.getByRole('searchbox').waitFor();
  expect(await effects()).toEqual({ tilted: false, animated: false });
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(effects).toMatchObject({ tilted: true });
});

test('the keyboard walks the themes, with a visible focus', async ({ launch }) => {
  const { page } = await launch({ path: '/settings' });
  await radio(page, 'Light').focus();
  await page.keyboard.press('ArrowRight');
  await expect(radio(page, 'Dark')).toBeChecked();
  await expect(radio(page, 'Dark')).toHaveCSS('outline', `${rgb(THEMES.dark.colors.focus)} solid 2px`);
});

test('storage is told by area', async ({ app }) => {
  await addNote(app, 'Long', 'tide '.repeat(4000));
  await app.open('/settings');
  const rows = app.page.getByRole('list', { name: 'Storage' }).getByRole('listitem');
  await expect(rows.filter({ hasText: 'Notes' })).toContainText(/2\d(\.\d)? kB/);
  await expect(rows.filter({ hasText: 'Videos' })).toHaveText('Videos0 kB');
});
