import type { ChainedCommands, Editor } from '@tiptap/core';
import type { Command, ToolbarState } from '../protocol';

interface Definition {
  run(chain: ChainedCommands): ChainedCommands;
  /** The node or mark that it toggles. */
  shows?: [name: string, attributes?: object];
}

const COMMANDS: Record<Command, Definition> = {
  bold: { run: (chain) => chain.toggleBold(), shows: ['bold'] },
  italic: { run: (chain) => chain.toggleItalic(), shows: ['italic'] },
  heading: { run: (chain) => chain.toggleHeading({ level: 1 }), shows: ['heading', { level: 1 }] },
  subheading: { run: (chain) => chain.toggleHeading({ level: 2 }), shows: ['heading', { level: 2 }] },
  bulletList: { run: (chain) => chain.toggleBulletList(), shows: ['bulletList'] },
  orderedList: { run: (chain) => chain.toggleOrderedList(), shows: ['orderedList'] },
  checklist: { run: (chain) => chain.toggleTaskList(), shows: ['taskList'] },
  undo: { run: (chain) => chain.undo() },
  redo: { run: (chain) => chain.redo() },
};

export function runCommand(editor: Editor, command: Command): void {
  // At once: tiptap's own `focus` waits a frame, in which a key could go astray.
  editor.view.focus();
  COMMANDS[command].run(editor.chain()).scrollIntoView().run();
}

export function toolbarState(editor: Editor): ToolbarState {
  return {
    active: (Object.keys(COMMANDS) as Command[]).filter((command) => {
      const { shows } = COMMANDS[command];
      return shows && editor.isActive(...shows);
    }),
    unavailable: (['undo', 'redo'] as const).filter((command) => !editor.can()[command]()),
  };
}
