import { landscapePng, makePdf } from '../support/files';
import { expect, test } from './harness';
import { button, importInto, pixelSize, saved, upload } from './support/media';

test.use({ appOptions: { path: '/library/files' } });

const SCRIPT = "<script>top.ran = true; fetch('/ran')</script>";

function silentWav(seconds: number) {
  const wav = Buffer.alloc(44 + 16_000 * seconds);
  wav.write('RIFF____WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x80\x3e\0\0\x02\0\x10\0data', 'latin1');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - 44, 40);
  return wav;
}

async function visit(page, name: string, look: () => Promise<void>) {
  await button(page, name).click();
  await look();
  await button(page, 'Back').click();
}

test('text, images, audio and PDFs are previewed, and anything else is handed on', async ({ app }) => {
  const { page } = app;
  const stems = Buffer.from([0x50, 0, 1, 2]);
  await importInto(page, [
    upload('كلمات', 'Łódź by night'),
    upload('old.txt', Buffer.from('Café by night', 'latin1')),
    upload('hills.png', landscapePng(1)),
    upload('take.WAV', silentWav(2)),
    upload('lease.pdf', await makePdf(2)),
    upload('stems.als', stems),
  ]);
  await expect(page.getByRole('article')).toHaveCount(6);

  await visit(page, 'كلمات', () => expect(page.getByText('Łódź by night')).toBeVisible());
  await visit(page, 'old.txt', () => expect(page.getByText('This file is not UTF-8 text')).toBeVisible());
  await visit(page, 'hills.png', () =>
    expect.poll(() => pixelSize(page.getByRole('img', { name: 'hills.png' }))).toEqual([480, 360]),
  );
  await visit(page, 'take.WAV', () => expect(page.locator('audio')).toHaveJSProperty('duration', 2));
  await visit(page, 'lease.pdf', () => expect(page.locator('canvas')).toContainText(['page 1', 'page 2']));

  await button(page, 'stems.als').click();
  await expect(page.getByText('No preview')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Mix 2/3');
  expect(await saved(button(page, 'Open in…'))).toEqual({ name: 'Mix 2-3.als', bytes: stems });
});

test('imported HTML and SVG run no script and load nothing', async ({ app }) => {
  const { page } = app;
  const asked = [];
  page.on('request', (request) => request.url().endsWith('/ran') && asked.push(request.url()));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="20" height="10">${SCRIPT}<image href="/ran"/></svg>`;
  await importInto(page, [upload('page.html', `${SCRIPT}<img src="/ran">`), upload('logo.svg', svg)]);

  await visit(page, 'page.html', () => expect(page.getByText(SCRIPT)).toBeVisible());
  await visit(page, 'logo.svg', () =>
    expect.poll(() => pixelSize(page.getByRole('img', { name: 'logo.svg' }))).toEqual([2048, 1024]),
  );
  expect(await page.evaluate('window.ran')).toBeUndefined();
  expect(asked).toEqual([]);
});

test('a full disk names the file that did not fit', async ({ app }) => {
  await app.setFreeBytes(1000);
  await importInto(app.page, [upload('take.wav', silentWav(1))]);
  await expect(app.page.getByRole('dialog', { name: 'Not imported' })).toContainText(
    /take\.wav.*(full|space)/,
  );
});
