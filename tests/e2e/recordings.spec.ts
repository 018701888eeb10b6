import { amplitudeAt, peak, phrases, seedRecording } from '../support/audio';
import { expect, test, type App } from './harness';
import { button, exportWav, recorded } from './support/audio';
import { TONE } from './support/browser';

const RATE = 48_000;
const PASSWORD = 'harbour lights';

test.use({ appOptions: { path: '/library/recordings' } });

const duration = ({ page }: App) => page.getByRole('group', { name: 'Duration' });
const time = ({ page }: App, name: string) => page.getByRole('textbox', { name });
const slider = ({ page }: App, name: string) => page.getByRole('slider', { name });
const valueOf = async (locator) => Number(await locator.getAttribute('aria-valuenow'));
const stored = async ({ workspace }: App) =>
  (await workspace.library.list({ area: 'recordings', folderId: 'all', limit: 9 })).rows;

async function record({ page }: App, seconds: number) {
  await button(page, 'New recording').click();
  await recorded(page, seconds);
}

async function openSeeded(app: App, pcm = phrases(10)) {
  const id = await seedRecording(app.workspace, 'Harbour 🌊', pcm);
  await app.open(`/item/recording/${id}`);
}

test('@check-3 a 10 s take trimmed to 2–5 s lasts 3 s', async ({ app }) => {
  const { page } = app;
  await record(app, 10);
  expect(await valueOf(page.getByRole('meter', { name: 'Input level' }))).toBeGreaterThan(50);
  await button(page, 'Stop').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(/\d{4}.*\d:\d\d/);
  await time(app, 'Trim start').fill('2');
  await time(app, 'Trim end').fill('0:05');
  await button(page, 'Save trim').click();
  await expect(duration(app)).toContainText('0:03');

  const { samples, sampleRate } = await exportWav(page);
  expect(samples.length).toBe(3 * sampleRate);
  // The browser's call processing would have turned a held tone down.
  expect(peak(samples.subarray(2 * sampleRate)) / 32_767).toBeCloseTo(TONE.amplitude, 1);
  const level = (frequency) => amplitudeAt(samples, frequency, sampleRate);
  expect(level(TONE.frequency)).toBeGreaterThan(5 * level(TONE.frequency * 1.09));

  await button(page, 'Back').click();
  await expect.poll(() => stored(app)).toMatchObject([{ preview: { durationMs: 3000 } }]);
  await app.restart('/library/recordings');
  await expect(page.getByText('0:03', { exact: true })).toBeVisible();
});

test('@check-12 a refused microphone is explained, and the app goes on', async ({ launch }) => {
  const app = await launch({ microphone: 'denied', path: '/library/recordings' });
  const { page } = app;
  await button(page, 'New recording').click();
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(page.getByText('Set the permission to Allow.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await button(page, 'New recording').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  expect(await stored(app)).toEqual([]);
});

test('a kill 10 s into a take loses under 2 s', async ({ app }) => {
  await record(app, 10);
  await app.restart('/library/recordings');
  await expect.poll(() => stored(app)).toHaveLength(1);
  const [{ preview, title }] = await stored(app);
  expect(preview.durationMs).toBeGreaterThanOrEqual(8000);
  await expect(app.page.getByText(title)).toBeVisible();
});

test('a take goes on across screens and under the lock screen', async ({ app }) => {
  const { page } = app;
  await record(app, 1);
  await app.workspace.lock.setPassword(PASSWORD);
  await app.workspace.lock.setAppLock(true, PASSWORD);
  await button(page, 'Close').click();
  await page.getByRole('link', { name: 'Music' }).click();
  await expect(button(page, 'New sequence')).toBeVisible();
  await recorded(page, 2);

  await app.setHidden(true);
  await app.advanceClock(61_000);
  await app.setHidden(false);
  const password = page.getByLabel('Password', { exact: true });
  await password.fill(PASSWORD);
  await page.waitForTimeout(1500);
  await password.press('Enter');
  await expect(password).toBeHidden();
  await recorded(page, 4);
  await button(page, 'Stop').click();
  await expect(page.getByText('Recording saved')).toBeVisible();
  expect((await stored(app))[0].preview.durationMs).toBeGreaterThanOrEqual(4000);
});

test('a take pauses by hand or when the system takes the microphone, and is saved when storage runs low', async ({
  app,
}) => {
  const { page } = app;
  await page.evaluate(`{
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => (window.microphone = await open(wanted));
  }`);
  await record(app, 1);
  await button(page, 'Pause').click();
  expect(await page.evaluate('microphone.active')).toBe(false);
  await button(page, 'Record').click();
  await recorded(page, 2);
  await page.evaluate(`microphone.getTracks()[0].dispatchEvent(new Event('ended'))`);
  await expect(page.getByText('The system took the microphone')).toBeVisible();
  await button(page, 'Record').click();
  await recorded(page, 3);

  await app.setFreeBytes(199_000_000);
  await expect(page.getByText('storage is almost full')).toBeVisible();
  expect((await stored(app))[0].preview.durationMs).toBeGreaterThanOrEqual(2900);
  expect(await page.evaluate('microphone.active')).toBe(false);
  await button(page, 'New recording').click();
  await expect(page.getByText('Recording needs at least 200 MB')).toBeVisible();
});

test('cut, fades and normalise reach the export, and undo and revert take them back', async ({ app }) => {
  const { page } = app;
  const steady = new Int16Array(10 * RATE).fill(4000).fill(16_000, 2 * RATE, 6 * RATE);
  await openSeeded(app, new Uint8Array(steady.buffer));
  await time(app, 'Trim start').fill('2');
  await time(app, 'Trim end').fill('2.05');
  await expect(page.getByText('at least 100 ms before the end')).toBeVisible();
  await expect(button(page, 'Cut')).toBeDisabled();
  await time(app, 'Trim end').fill('11');
  await expect(page.getByText('The recording ends at 0:10')).toBeVisible();
  await time(app, 'Trim end').fill('6');
  for (const tool of ['Cut', 'Fade in', 'Fade out', 'Normalise']) await button(page, tool).click();
  await expect(duration(app)).toContainText('0:06');

  const { name, samples } = await exportWav(page);
  expect([name, samples.length]).toEqual(['Harbour 🌊.wav', 6 * RATE]);
  expect([0, 0.5, 1.5, 4].map((seconds) => samples[seconds * RATE])).toEqual([0, 14_602, 29_204, 29_204]);
  expect(samples.at(-1)).toBe(0);

  await button(page, 'Undo').click();
  expect(peak((await exportWav(page)).samples)).toBe(4000);
  await expect.poll(() => stored(app)).toMatchObject([{ preview: { durationMs: 6000 } }]);
  await app.restart(new URL(page.url()).pathname);
  await button(page, 'Revert to original').click();
  expect(Buffer.from((await exportWav(page)).samples.buffer).equals(new Uint8Array(steady.buffer))).toBe(
    true,
  );
});

test('@phone handles move by pointer and keys, and playback seeks within the trim', async ({ app }) => {
  const { page } = app;
  await openSeeded(app);
  const position = slider(app, 'Playback position');
  const track = await position.boundingBox();
  await slider(app, 'Trim start').hover();
  await page.mouse.down();
  await page.mouse.move(track.x + track.width * 0.4, track.y, { steps: 20 });
  await page.mouse.up();
  await expect(time(app, 'Trim start')).toHaveValue(/^0:0(3\.9\d*|4(\.0\d*)?)$/);
  await slider(app, 'Trim end').press('PageDown');
  await expect(time(app, 'Trim end')).toHaveValue('0:09');

  await position.click({ position: { x: track.width * 0.75, y: 20 } });
  await expect.poll(() => valueOf(position)).toBeGreaterThan(7400);
  await position.evaluate((element) => {
    window.positions = [];
    new MutationObserver(() => window.positions.push(Number(element.ariaValueNow))).observe(element, {
      attributeFilter: ['aria-valuenow'],
    });
  });
  await button(page, 'Play').click();
  await expect.poll(() => valueOf(position)).toBe(await valueOf(slider(app, 'Trim start')));
  await expect(button(page, 'Play')).toBeVisible();
  const passed = (await page.evaluate('positions')).slice(0, -1);
  expect(passed.length).toBeGreaterThan(0);
  expect(passed.filter((ms) => ms < 7400 || ms > 9001)).toEqual([]);
});

test('the waveform runs left to right in a right-to-left language', async ({ launch }) => {
  const app = await launch({ settings: { language: 'ar' }, path: null });
  await openSeeded(app);
  const [track, start, end] = await Promise.all(
    [0, 1, 2].map((index) => app.page.getByRole('slider').nth(index).boundingBox()),
  );
  expect(start.x + start.width / 2).toBeCloseTo(track.x, 0);
  expect(end.x + end.width / 2).toBeCloseTo(track.x + track.width, 0);
});
