import type { Locator } from '@playwright/test';
import ar from '@/i18n/locales/ar.json';
import de from '@/i18n/locales/de.json';
import { TYPEFACE_IDS } from '@/theme/typefaces/catalogue';
import { dress, type Outfit } from '../gallery/dress';
import { clippedText } from '../gallery/text';
import { noteBody } from '../support/notes';
import { expect, test } from './harness';
import { addFolder, addNote, button, card } from './support/library';

const left = async (element: Locator) => (await element.boundingBox())!.x;

test('the language changes in place, and is kept', async ({ launch }) => {
  const app = await launch({ path: '/settings' });
  const { page } = app;
  await button(page, 'Language').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('dialog', { name: de.settings.language })).toBeVisible();
  await expect.poll(() => app.workspace.settings.get()).toMatchObject({ language: 'de' });
  await app.restart('/library/notes');
  await expect(page.getByText(de.library.empty)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('Arabic mirrors the layout, its arrows and its sheets, and an English title keeps its direction @phone', async ({
  launch,
}) => {
  const app = await launch({ settings: { language: 'ar' } });
  const { page } = app;
  await addNote(app, 'Why not?');
  const tile = (name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });
  expect(await left(tile(ar.common.areas.notes))).toBeGreaterThan(await left(tile(ar.common.areas.music)));
  await expect(page.getByText('Why not?')).toHaveCSS('direction', 'ltr');
  await expect(page.getByText('Why not?')).toHaveCSS('text-align', 'right');

  await app.open('/settings');
  const back = button(page, ar.common.back);
  expect(await left(back)).toBeGreaterThan(await left(page.getByRole('heading', { level: 1 })));
  await expect(back.locator('[aria-hidden]').first()).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
  await button(page, ar.settings.language).click();
  const option = (name: string) => page.getByRole('radio', { name });
  expect(await left(option('English'))).toBeGreaterThan(await left(option('Español')));

  await option('English').click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  expect(await left(option('English'))).toBeLessThan(await left(option('Español')));
});

test('a string that a language lacks is shown in English', async ({ launch }) => {
  const app = await launch({ settings: { language: 'de' }, path: null });
  await app.page.route('**/de-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({ contentType: 'text/javascript', body: script.replace(/\b(empty"?):/g, 'x$1:') });
  });
  await app.open('/library/notes');
  await expect(app.page.getByText('Nothing here yet')).toBeVisible();
  await expect(app.page.getByRole('heading', { name: de.common.areas.notes })).toBeVisible();
});

const OUTFITS: Outfit[] = [
  ...(['en', 'de'] as const).flatMap((language) => TYPEFACE_IDS.map((typeface) => ({ language, typeface }))),
  // Whichever face is chosen, Arabic is set in this one.
  { language: 'ar', typeface: 'rubik' },
];

/** Home shows the date and a greeting. These are the longest: a Wednesday in September, after noon. */
const LONGEST_MOMENT = new Date(2027, 8, 22, 15);

for (const textSize of [100, 200]) {
  test(`no typeface clips on Home, Library or the editor, 320 px wide at ${textSize}% text`, async ({
    launch,
  }) => {
    test.setTimeout(300_000);
    const clockOffsetMs = LONGEST_MOMENT.getTime() - Date.now();
    const app = await launch({ size: 'phone', path: null, reducedMotion: 'reduce', clockOffsetMs });
    const { page } = app;
    await page.setViewportSize({ width: 320, height: 640 });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * textSize) / 100 } });
    await addFolder(app, 'Songs');
    await addNote(app, 'Harbour song', 'The ropes remember every tide');

    const outfitsByFault = new Map<string, string[]>();
    async function inspect(screen: string, outfits = OUTFITS) {
      for (const outfit of outfits) {
        // Pastel's cards have the thickest edge, and so the least room.
        await dress(app, { ...outfit, theme: 'pastel' });
        for (const fault of (await page.evaluate(clippedText)).map((each) => `${screen}: ${each}`)) {
          outfitsByFault.set(fault, [...(outfitsByFault.get(fault) ?? []), outfit.typeface!]);
        }
      }
      await dress(app, { typeface: 'quicksand' });
    }

    await app.open('/');
    await card(page, 'Harbour song').waitFor();
    await inspect('Home');
    // Dutch greets in one long word.
    await inspect(
      'Home',
      TYPEFACE_IDS.map((typeface) => ({ language: 'nl', typeface })),
    );
    await expect(page.getByRole('searchbox')).toHaveCSS('font-size', `${(16 * textSize) / 100}px`);
    await app.open('/library/notes');
    await card(page, 'Harbour song').waitFor();
    await inspect('Library');
    await button(page, 'Harbour song').click();
    await noteBody(page).waitFor();
    await inspect('Editor');
    expect(
      [...outfitsByFault].map(([fault, faces]) => `${fault} [${[...new Set(faces)].join(' ')}]`),
    ).toEqual([]);
  });
}
