import { amplitudeAt, onsets, peak } from '../support/audio';
import { expect, test, type App } from './harness';
import { button, exportWav } from './support/audio';

test.use({ appOptions: { path: '/library/music' } });

const step = ({ page }: App, name: string) => page.getByRole('checkbox', { name, exact: true });
const tempo = ({ page }: App) => page.getByRole('textbox', { name: 'Tempo (BPM)' });

test('@phone a sequence is made, exported, and intact after a kill', async ({ app }) => {
  const { page } = app;
  const choose = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await button(page, 'New sequence').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Night bus');
  await tempo(app).fill('241');
  await expect(page.getByText('Enter 40 to 240')).toBeVisible();
  await tempo(app).fill('120');
  await step(app, 'Rimshot, step 1').click();
  await step(app, 'Rimshot, step 13').press('Space');
  const beat = await exportWav(page);
  expect(beat.name).toBe('Night bus.wav');
  expect(onsets(beat.samples).map((frame) => Math.round((frame / beat.sampleRate) * 1000))).toEqual([
    0, 1500,
  ]);

  await button(page, 'Add chord').click();
  await button(page, 'Add chord').click();
  await button(page, 'Chord 1: C, 4 beats').click();
  for (const name of ['G', 'Minor seventh', '2']) await choose(name);
  await button(page, 'Done').click();
  await button(page, 'Key: C major').click();
  await choose('D');
  await button(page, 'Close').click();
  const { samples, sampleRate } = await exportWav(page);
  const [minorThird, majorThird] = [261.63, 277.18].map((hertz) =>
    amplitudeAt(samples.subarray(0, sampleRate), hertz, sampleRate),
  );
  expect(minorThird).toBeGreaterThan(10 * majorThird);

  await expect.poll(() => app.workspace.library.search({ text: 'Am7', limit: 5 })).toHaveLength(1);
  await app.restart('/library/music');
  await expect(page.getByText('120 BPM')).toBeVisible();
  await page.getByText('Night bus').click();
  await expect(button(page, /^Chord \d/)).toHaveText([/Am7\s*2 beats/, /A\s*4 beats/]);
  await expect(button(page, 'Key: D major')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect(step(app, 'Rimshot, step 13')).toBeChecked();
});

test('playback joins its blocks on the frame, plays an edit, and ends when the loop is off', async ({
  app,
}) => {
  const { page } = app;
  await page.evaluate(`{
    window.blocks = [];
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (when) {
      const { sampleRate, currentTime } = this.context;
      const level = Math.max(...this.buffer.getChannelData(0));
      blocks.push({ frame: when * sampleRate, now: currentTime * sampleRate, length: this.buffer.length, level });
      start.call(this, when);
    };
  }`);
  const blocks = () => page.evaluate('blocks');
  await button(page, 'New sequence').click();
  await tempo(app).fill('233');
  await button(page, 'Play').click();
  await expect.poll(async () => (await blocks()).length).toBeGreaterThan(16);
  expect(peak((await blocks()).map(({ level }) => level))).toBe(0);
  await step(app, 'Kick, step 3').click();
  await expect.poll(async () => (await blocks()).findIndex(({ level }) => level > 0) % 16).toBe(2);
  await button(page, 'Loop').click();
  await expect(button(page, 'Play')).toBeVisible();

  // A machine too busy to feed the speaker in time starts afresh; those joins prove nothing.
  const played = await blocks();
  const gaps = played.slice(1).flatMap((block, at) => {
    const due = played[at].frame + played[at].length;
    return block.now < due ? [block.frame - due] : [];
  });
  expect(gaps.length).toBeGreaterThan(16);
  expect(peak(gaps)).toBeLessThan(0.001);
});

test('the step grid runs left to right in a right-to-left language', async ({ launch }) => {
  const app = await launch({ settings: { language: 'ar' }, path: null });
  await app.open(`/item/sequence/${await app.workspace.items.newId()}?in=root`);
  const [first, second] = await Promise.all(
    [0, 1].map((index) => app.page.getByRole('checkbox').nth(index).boundingBox()),
  );
  expect(second.x).toBeGreaterThan(first.x);
});

test('every step fits a thumb and the window, however narrow', async ({ launch }) => {
  // Pastel's cards have the thickest edge, and so the least room.
  const app = await launch({ size: 'phone', settings: { theme: 'pastel' }, path: '/library/music' });
  await button(app.page, 'New sequence').click();
  for (const [width, rows] of [
    [320, 4],
    [360, 2],
    [375, 2],
    [382, 2],
    [410, 2],
    [762, 1],
    [882, 1],
  ]) {
    await app.page.setViewportSize({ width, height: 800 });
    const layout = () =>
      app.page.getByRole('checkbox', { name: /^Kick/ }).evaluateAll((steps) => {
        const boxes = steps.map((step) => step.getBoundingClientRect());
        return {
          rows: new Set(boxes.map(({ top }) => top)).size,
          fit: boxes.every(({ width, left, right }) => width >= 44 && left >= 0 && right <= innerWidth),
        };
      });
    await expect.poll(layout, `at ${width} px`).toEqual({ rows, fit: true });
  }
});
