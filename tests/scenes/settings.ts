import type { Tour } from '../gallery/tour';

export const tour: Tour = {
  options: { firstLaunch: true },
  async play({ page }, show) {
    await page.getByRole('radiogroup', { name: 'Language' }).waitFor();
    await show('welcome-language');
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('radiogroup', { name: 'Theme' }).waitFor();
    await show('welcome-theme');
  },
};
