import { bytesSource, uploadAttachment } from '@/core/media/upload';
import { launchHead } from '@/theme/launch';
import { expect, test } from './harness';

test('no screen asks for anything outside loopback', async ({ launch }) => {
  const app = await launch({ path: null });
  const origins = new Set<string>();
  app.page.on(
    'request',
    (request) => /^http/.test(request.url()) && origins.add(new URL(request.url()).origin),
  );
  for (const route of ['/', '/library/notes', '/trash', '/settings', '/sync']) {
    await app.open(route);
    await expect(app.page.getByRole('heading').first()).toBeVisible();
  }
  await app.open('/library/notes');
  await app.page.getByRole('button', { name: 'New note' }).first().click();
  await expect(app.page.frameLocator('iframe').getByRole('textbox')).toBeVisible();
  expect([...origins]).toEqual([new URL(app.url).origin]);
});

test('the page cannot reach another origin, even on this computer', async ({ app, launch }) => {
  const other = new URL((await launch({ path: null })).url).origin;
  const outcome = await app.page.evaluate(
    (url) =>
      fetch(url, { mode: 'no-cors' }).then(
        () => 'reached',
        () => 'refused',
      ),
    other,
  );
  expect(outcome).toBe('refused');
  await expect.poll(() => app.takeProblems().join()).toContain('Content Security Policy');
  await app.page.goto('about:blank');
  app.takeProblems();
});

test('imported HTML and SVG never run their script', async ({ launch }) => {
  const app = await launch({ path: null });
  const script = '<script>document.documentElement.id = "ran"</script>';
  for (const [extension, markup] of [
    ['html', `<html id="still">${script}</html>`],
    ['svg', `<svg xmlns="http://www.w3.org/2000/svg" id="still">${script}</svg>`],
  ] as const) {
    const { media, items } = app.workspace;
    const { id } = await uploadAttachment(media, bytesSource(new TextEncoder().encode(markup)), {
      extension,
    });
    await app.page.goto(await media.url(await items.newId(), id));
    await expect(app.page.locator('#still')).toBeAttached();
  }
});

test('the first paint has the stored theme’s ground, and the browser keeps nothing', async ({ launch }) => {
  const app = await launch({ settings: { theme: 'dark' } });
  expect(await (await app.page.request.get(app.page.url())).text()).toContain(launchHead('dark'));
  await expect(app.page.getByRole('heading').first()).toBeVisible();
  const kept = await app.page.evaluate(async () => [
    localStorage.length,
    sessionStorage.length,
    (await indexedDB.databases()).length,
    document.cookie,
  ]);
  expect(kept).toEqual([0, 0, 0, '']);
});

test('the app starts on a full disk, and shows what is stored', async ({ launch }) => {
  const app = await launch({ path: null });
  await app.workspace.library.createFolder({ area: 'notes', parentId: null, name: 'Songs' });
  await app.setFreeBytes(0);
  await app.restart('/library/notes');
  await expect(app.page.getByText('Songs').first()).toBeVisible();
});
