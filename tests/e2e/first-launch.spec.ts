import { expect, test } from './harness';
import { button } from './support/library';
import { PASSWORD, setNewPassword } from './support/lock';

test("first launch starts from the device's language and scheme, and ends at Home @phone", async ({
  launch,
}) => {
  const app = await launch({ firstLaunch: true, locale: 'de-AT', colorScheme: 'dark' });
  const { page } = app;
  await expect(page.getByRole('radio')).toHaveCount(21);
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  await expect(button(page, 'Weiter')).toBeVisible();
  await page.getByRole('radio', { name: 'English' }).click();
  await button(page, 'Continue').click();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await page.getByRole('radio', { name: 'Pastel' }).click();
  await button(page, 'Continue').click();
  await setNewPassword(page, 'Turn on');
  await expect(page.getByRole('searchbox')).toBeVisible();

  await app.restart();
  await expect(page.getByRole('heading', { name: 'Locked' })).toHaveCSS('font-family', /quicksand/);
  await app.workspace.lock.unlockApp({ password: PASSWORD });
  expect(await app.workspace.settings.get()).toMatchObject({ theme: 'pastel', language: 'en' });
});

test('first launch can be skipped, and does not come back', async ({ launch }) => {
  const app = await launch({ firstLaunch: true });
  await button(app.page, 'Skip').click();
  await expect(app.page.getByRole('searchbox')).toBeVisible();
  await app.restart();
  await expect(app.page.getByRole('searchbox')).toBeVisible();
});
