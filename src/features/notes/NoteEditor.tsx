import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Label, Notice, Sheetlet, useIsWide } from '@/components/ui';
import { plainText, type NoteNode } from '@/core/notes/document';
import { useThemeTokens } from '@/theme';
import { EditorFrame } from '../editor/EditorFrame';
import type { ItemEditor } from '../editor/types';
import { NotePage } from './NotePage';
import { NoteToolbar, UndoButtons } from './NoteToolbar';
import { useEmbeds } from './useEmbeds';
import { useNotePage } from './useNotePage';

function ReadOnlyNote({ doc }: { doc: NoteNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="w-full max-w-3xl gap-4 self-center p-[18px]">
      <Notice tone="info" message={t('notes.readOnly')} />
      <Label userText selectable>
        {plainText(doc)}
      </Label>
    </ScrollView>
  );
}

export function NoteEditor({ editor }: { editor: ItemEditor<'note'> }): ReactNode {
  const { content } = useThemeTokens();
  const isWide = useIsWide();
  const [isNew] = useState(!editor.stored);
  const page = useNotePage(editor);
  const { link, isEditable } = page;
  const { inserts, overlays } = useEmbeds(page, editor);

  if (!isEditable) {
    return (
      <EditorFrame editor={editor}>
        <ReadOnlyNote doc={editor.payload.doc} />
      </EditorFrame>
    );
  }

  const toolbar = <NoteToolbar link={link} inserts={inserts} />;
  // On a phone the toolbar is last, so it rides on the keyboard, under the thumb.
  return (
    <EditorFrame
      editor={editor}
      actions={<UndoButtons link={link} />}
      onTitleDone={() => link.send({ type: 'focus' })}
    >
      <View className={`w-full max-w-4xl flex-1 self-center px-2.5 pt-1 ${isWide ? 'pb-5' : 'pb-2.5'}`}>
        <Sheetlet style={{ flex: 1, padding: 8, backgroundColor: content.note.page }}>
          {isWide && <View className="border-b border-hairline">{toolbar}</View>}
          <NotePage link={link} autofocus={isNew} />
        </Sheetlet>
      </View>
      {!isWide && <View className="border-t border-hairline bg-navigation px-1.5">{toolbar}</View>}
      {overlays}
    </EditorFrame>
  );
}
