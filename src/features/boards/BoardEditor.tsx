import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Blank } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import type { BoardElement, ElementContent } from '@/core/boards/schema';
import { blankDrawing } from '@/core/drawing';
import { withList } from '@/core/drawing/order';
import type { Size } from '@/core/drawing/points';
import { useThemeTokens } from '@/theme';
import { pickMedia } from '../albums/pickMedia';
import { HistoryButtons } from '../editor/HistoryButtons';
import { usePayloadHistory } from '../editor/usePayloadHistory';
import { useSize } from '../drawing/useSize';
import { EditorFrame } from '../editor/EditorFrame';
import type { ItemEditor } from '../editor/types';
import { BoardCanvas } from './BoardCanvas';
import { BoardTrays } from './BoardTrays';
import { ContentDialog } from './ContentDialog';
import { boardEdits, type BoardEdits } from './edits';
import { useStage } from './useStage';

const TEXT_SHAPE: Size = { width: 2, height: 1 };

function Board({ editor, edits, view }: { editor: ItemEditor<'board'>; edits: BoardEdits; view: Size }) {
  const { t } = useTranslation();
  const { elements } = editor.payload;
  /** An element, or the content of one that is yet to be placed. */
  const [opened, open] = useState<BoardElement | { content: ElementContent } | null>(null);
  const stage = useStage(elements, view, { replace: edits.replace, open });

  const place = (content: ElementContent, shape: Size) => edits.add(content, shape, stage).catch(reportError);

  async function add(type: ElementContent['type']) {
    if (type === 'text') return open({ content: { type, text: '' } });
    if (type === 'drawing') return open({ content: { type, drawing: blankDrawing(1000, 1000) } });
    const picked = await pickMedia(type, editor.destination);
    if (picked)
      await place({ type, attachmentId: picked.attachmentId, thumbnailId: picked.thumbnailId }, picked);
  }

  function keep(content: ElementContent) {
    if (!opened || !('id' in opened))
      void place(content, content.type === 'drawing' ? content.drawing : TEXT_SHAPE);
    else if (content.type === 'text' && content.text === '') edits.remove(opened);
    else edits.replace({ ...opened, content });
  }

  return (
    <>
      {elements.length === 0 && (
        <Blank area="boards" title={t('boards.empty')} hint={t('boards.emptyHint')} />
      )}
      <BoardCanvas itemId={editor.id} elements={elements} stage={stage} edits={edits} onOpen={open} />
      <BoardTrays elements={elements} stage={stage} edits={edits} onAdd={add} onOpen={open} />
      {opened && (
        <ContentDialog itemId={editor.id} content={opened.content} onDone={keep} onClose={() => open(null)} />
      )}
    </>
  );
}

export function BoardEditor({ editor }: { editor: ItemEditor<'board'> }) {
  const { ground } = useThemeTokens().content.board;
  const [view, onLayout] = useSize();
  const history = usePayloadHistory(editor);
  const edits = boardEdits((change) => history.update((board) => withList(board, 'elements', change)));
  return (
    <EditorFrame editor={editor} actions={<HistoryButtons history={history} />}>
      <View
        className="flex-1 border-t border-hairline"
        style={{ backgroundColor: ground }}
        onLayout={onLayout}
      >
        {view && <Board editor={editor} edits={edits} view={view} />}
      </View>
    </EditorFrame>
  );
}
