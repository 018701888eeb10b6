import type { Page } from '@playwright/test';
import { button } from './library';

export const PASSWORD = 'harbour lights';

export async function enterPassword(page: Page, password = PASSWORD) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Unlock').click();
}

export async function setNewPassword(page: Page, submit: string) {
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Type it again').fill(PASSWORD);
  await button(page, submit).click();
}
