import fs from 'node:fs';
import path from 'node:path';
import type { Workspace } from '@/core/workspace/types';

export function notePayload(text: string, imageIds: string[] = []) {
  const paragraphs = text
    .split('\n')
    .map((line) => ({ type: 'paragraph', content: [{ type: 'text', text: line }] }));
  return {
    doc: { type: 'doc', content: paragraphs },
    attachments: imageIds.map((id) => ({ id, kind: 'image' as const })),
  };
}

export function addNote(
  workspace: Workspace,
  title: string,
  text = 'words',
  folderId: string | null = null,
  imageIds: string[] = [],
) {
  return workspace.items.create({ kind: 'note', folderId, title, payload: notePayload(text, imageIds) });
}

export async function addFolder(workspace: Workspace, name: string, parentId: string | null = null) {
  return (await workspace.library.createFolder({ area: 'notes', parentId, name })).id;
}

export async function titlesIn(workspace: Workspace, folderId: string | null) {
  return (await workspace.library.list({ area: 'notes', folderId, limit: 100 })).rows.map(
    ({ title }) => title,
  );
}

export async function titlesFound(workspace: Workspace, text: string) {
  return (await workspace.library.search({ text, limit: 50 })).map(({ item }) => item.title);
}

export function filesUnder(folder: string) {
  if (!fs.existsSync(folder)) return [];
  return fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** The files that hold the text, in UTF-8 or in the UTF-16 that browsers write. */
export function filesHolding(folder: string, text: string) {
  return filesUnder(folder)
    .filter((file) => {
      const bytes = fs.readFileSync(file);
      return bytes.includes(text) || bytes.includes(text, 0, 'utf16le');
    })
    .map((file) => path.relative(folder, file));
}
