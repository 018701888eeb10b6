import type { Page } from '@playwright/test';
import { createNote, noteBody, paragraph } from '../support/notes';
import { expect, test, type App } from './harness';

test.use({ appOptions: { path: null } });

/** Chromium's speech models are a download, so a stand-in with the Web Speech API's shape takes their place. */
async function openWithRecogniser(app: App, onDevice: string) {
  await app.page.addInitScript(`
    window.SpeechRecognition = class {
      static async available({ processLocally }) {
        window.asked = true;
        return processLocally ? '${onDevice}' : 'available';
      }
      start() { window.recognition = this; }
      stop() { this.onend(); }
      abort() { this.aborted = true; }
    };
    SpeechRecognition.prototype.processLocally = false;
  `);
  const { id } = await createNote(app.workspace, 'Lyrics', [paragraph('Verse:')]);
  await app.open(`/item/note/${id}`);
  await noteBody(app.page).click();
  await expect.poll(() => app.page.evaluate('window.asked')).toBe(true);
  return app.page.getByRole('button', { name: 'Dictate' });
}

function hear(page: Page, transcript: string, isFinal: boolean) {
  return page.evaluate(`recognition.onresult({
    resultIndex: 0,
    results: [Object.assign([${JSON.stringify({ transcript })}], { isFinal: ${isFinal} })],
  })`);
}

test('there is no mic button for a language that only a server recognises', async ({ app }) => {
  await expect(await openWithRecogniser(app, 'downloadable')).toBeHidden();
});

test('speech is written at the caret, on the device, and stops on leaving', async ({ app }) => {
  const { page } = app;
  await (await openWithRecogniser(app, 'available')).click();
  expect(await page.evaluate('[recognition.processLocally, recognition.lang]')).toEqual([true, 'en-US']);
  await hear(page, 'the tied', false);
  await expect(noteBody(page)).toHaveText('Verse: the tied');
  await hear(page, 'the tide turns', true);
  await hear(page, ' at six', false);
  await expect(noteBody(page)).toHaveText('Verse: the tide turns at six');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(() => page.evaluate('recognition.aborted')).toBe(true);
  await expect
    .poll(async () => (await app.workspace.library.recent(1))[0]?.preview)
    .toMatchObject({ excerpt: 'Verse: the tide turns at six' });
});

test('a refused microphone is explained', async ({ app }) => {
  await (await openWithRecogniser(app, 'available')).click();
  await app.page.evaluate(`recognition.onerror({ error: 'not-allowed' }); recognition.onend()`);
  await expect(app.page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});
