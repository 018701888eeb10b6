import type { Page } from '@playwright/test';
import type { Workspace } from '@/core/workspace/types';

const text = (words: string) => [{ type: 'text', text: words }];

export const paragraph = (words: string) => ({ type: 'paragraph', content: text(words) });
export const heading = (words: string, level = 1) => ({
  type: 'heading',
  attrs: { level },
  content: text(words),
});
export const checklist = (items: Record<string, boolean>) => ({
  type: 'taskList',
  content: Object.entries(items).map(([words, checked]) => ({
    type: 'taskItem',
    attrs: { checked },
    content: [paragraph(words)],
  })),
});

export function createNote(workspace: Workspace, title: string, content: { type: string }[]) {
  const payload = { doc: { type: 'doc', content }, attachments: [] };
  return workspace.items.create({ kind: 'note', folderId: null, title, payload });
}

/** The text of the open note, which is in a frame of its own. */
export const noteBody = (page: Page) => page.frameLocator('iframe').getByRole('textbox', { name: 'Note' });

/** On a phone the three embeds are in a menu. */
export async function insertInNote(page: Page, name: 'Voice memo' | 'Handwriting' | 'Image') {
  if (page.viewportSize()!.width >= 900)
    return page.getByRole('toolbar').getByRole('button', { name }).click();
  await page.getByRole('button', { name: 'Insert' }).click();
  await page.getByRole('menuitem', { name }).click();
}
