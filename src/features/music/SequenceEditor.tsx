import type { ReactNode } from 'react';
import { EditorScreen } from '../editor/EditorScreen';
import type { ItemEditor } from '../editor/types';
import { MixdownButton } from './MixdownButton';
import { Sequencer } from './Sequencer';

export function SequenceEditor({ editor }: { editor: ItemEditor<'sequence'> }): ReactNode {
  return (
    <EditorScreen editor={editor} actions={<MixdownButton title={editor.title} sequence={editor.payload} />}>
      <Sequencer sequence={editor.payload} onChange={editor.setPayload} />
    </EditorScreen>
  );
}
