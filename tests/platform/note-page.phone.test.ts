// A phone's WebView can sleep or be killed, which the desktop's frame never does.
import { act, renderHook } from '@testing-library/react-native';
import { blankDrawing } from '@/core/drawing';
import { useNotePage } from '@/features/notes/useNotePage';
import { paragraph } from '../support/notes';

jest.mock('@/features/notes/usePageLook', () => ({ usePageLook() {} }));

const ink = { type: 'handwriting', attrs: { drawing: blankDrawing() } } as const;
const [first, second] = [paragraph('First'), paragraph('Second')];

function openNote() {
  const editor = {
    generation: 0,
    payload: { doc: { type: 'doc', content: [first, second] }, attachments: [] },
    setPayload: (change) => (editor.payload = change(editor.payload)),
  };
  const { result } = renderHook(() => useNotePage(editor as never));
  const loads = [];
  result.current.link.connect((message) => message.type === 'load' && loads.push(message));
  const say = (event, session = loads.at(-1)?.session) =>
    act(() => result.current.link.receive({ session, event }));
  say({ type: 'ready' });
  return { page: result.current, loads, say, blocks: () => editor.payload.doc.content };
}

it('keeps new ink while the page sleeps, and moves it to the caret when the page answers', () => {
  const { page, say, blocks } = openNote();
  page.place({ type: 'insert', embed: ink });
  expect(blocks()).toEqual([first, second, ink]);
  say({ type: 'change', change: { keptBefore: 1, keptAfter: 1, blocks: [ink] } });
  expect(blocks()).toEqual([first, ink, second]);
});

it('gives a restarted page the latest text, and ignores the old page', () => {
  const { loads, say, blocks } = openNote();
  say({ type: 'change', change: { keptBefore: 1, keptAfter: 0, blocks: [paragraph('Edited')] } });
  say({ type: 'ready' });
  expect(loads[1].doc.content).toEqual([first, paragraph('Edited')]);
  say({ type: 'change', change: { keptBefore: 0, keptAfter: 0, blocks: [] } }, loads[0].session);
  expect(blocks()).toEqual([first, paragraph('Edited')]);
});
