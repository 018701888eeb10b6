import type { ReactNode } from 'react';
import { EditorFrame } from '../editor/EditorFrame';
import type { ItemEditor } from '../editor/types';
import { MixdownButton } from './MixdownButton';
import { Sequencer } from './Sequencer';

export function SequenceEditor({ editor }: { editor: ItemEditor<'sequence'> }): ReactNode {
  return (
    <EditorFrame editor={editor} actions={<MixdownButton title={editor.title} sequence={editor.payload} />}>
      <Sequencer sequence={editor.payload} onChange={editor.setPayload} />
    </EditorFrame>
  );
}
