import { addNote } from '../e2e/support/library';
import type { Tour } from '../gallery/tour';

export const tour: Tour = {
  options: { firstLaunch: true },
  async play(app, show) {
    const { page } = app;
    const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
    const scrollTo = (name: string) =>
      page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

    await page.getByRole('radiogroup', { name: 'Language' }).waitFor();
    await show('welcome-language');
    await press('Continue');
    await page.getByRole('radiogroup', { name: 'Theme' }).waitFor();
    await show('welcome-theme');
    await press('Continue');
    await page.getByRole('heading', { name: 'App lock' }).waitFor();
    await show('welcome-lock');
    await press('Skip');
    await page.getByRole('searchbox').waitFor();

    await addNote(app, 'Shot list', 'Open on the harbour at dawn. '.repeat(400));
    await app.open('/settings');
    await page.getByRole('list', { name: 'Storage' }).waitFor();
    await show('settings');
    await scrollTo('Typeface');
    await show('typefaces');
    await scrollTo('Storage');
    await show('storage');
    await press('Language');
    await page.getByRole('radio', { name: 'English' }).click({ trial: true });
    await show('languages');
  },
};
