import type { Page } from '@playwright/test';
import type { Area } from '@/core/kinds/areas';
import { notePayload } from '../../support/library';
import type { App } from './app';

export function addNote(app: App, title: string, text = 'Words', folderId: string | null = null) {
  return app.workspace.items.create({ kind: 'note', folderId, title, payload: notePayload(text) });
}

export function addFolder(app: App, name: string, parentId: string | null = null, area: Area = 'notes') {
  return app.workspace.library.createFolder({ area, parentId, name });
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const card = (page: Page, title: string) => page.getByRole('article').filter({ hasText: title });

/** Chooses from a card's More menu. */
export async function choose(page: Page, title: string, action: string) {
  await card(page, title).getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('menuitem', { name: action, exact: true }).click();
}
