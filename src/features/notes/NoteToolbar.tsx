import {
  Bold,
  CircleStop,
  Heading1,
  Heading2,
  Italic,
  List,
  ListChecks,
  ListOrdered,
  Mic,
  Plus,
  Redo2,
  Undo2,
  type LucideIcon,
} from 'lucide-react-native';
import { useState, type MouseEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ActionMenu, IconButton, Label, useIsWide, webProps, type MenuEntry } from '@/components/ui';
import { usePageEvent, type PageLink } from './pageLink';
import type { Command, ToolbarState } from './protocol';
import { useSpeechInput } from './useSpeechInput';

const FORMATS = [
  ['checklist', ListChecks],
  ['bold', Bold],
  ['italic', Italic],
  ['heading', Heading1],
  ['subheading', Heading2],
  ['bulletList', List],
  ['orderedList', ListOrdered],
] as const satisfies [Command, LucideIcon][];

/** A click leaves the caret in the note, so that typing goes on without a gap. */
const KEEP_CARET = webProps({ onMouseDown: (event: MouseEvent) => event.preventDefault() });

function useToolbarState(link: PageLink): ToolbarState {
  const [state, setState] = useState<ToolbarState>({ active: [], unavailable: ['undo', 'redo'] });
  usePageEvent(link, 'toolbar', (event) => setState(event.state));
  return state;
}

export function UndoButtons({ link }: { link: PageLink }): ReactNode {
  const { t } = useTranslation();
  const { unavailable } = useToolbarState(link);
  return (
    <View className="flex-row" {...KEEP_CARET}>
      {(['undo', 'redo'] as const).map((command) => (
        <IconButton
          key={command}
          icon={command === 'undo' ? Undo2 : Redo2}
          mirrored
          label={t(`common.${command}`)}
          disabled={unavailable.includes(command)}
          onPress={() => link.send({ type: 'command', command })}
        />
      ))}
    </View>
  );
}

export function NoteToolbar({ link, inserts }: { link: PageLink; inserts: MenuEntry[] }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { active } = useToolbarState(link);
  const dictation = useSpeechInput(link);

  return (
    <View
      role="toolbar"
      aria-label={t('notes.toolbar')}
      className="flex-row items-center p-1"
      {...KEEP_CARET}
    >
      {dictation?.isListening ? (
        <Label role="status" variant="label" tone="accent" className="flex-1 px-3">
          {t('notes.listening')}
        </Label>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          className="flex-1"
        >
          {FORMATS.map(([command, icon]) => (
            <IconButton
              key={command}
              icon={icon}
              label={t(`notes.${command}`)}
              selected={active.includes(command)}
              onPress={() => link.send({ type: 'command', command })}
            />
          ))}
        </ScrollView>
      )}
      <View className="mx-1 h-6 w-px bg-hairline" />
      {dictation && (
        <IconButton
          icon={dictation.isListening ? CircleStop : Mic}
          label={t('notes.dictate')}
          selected={dictation.isListening}
          onPress={dictation.toggle}
        />
      )}
      {!dictation?.isListening &&
        (isWide ? (
          inserts.map((entry) => <IconButton key={entry.label} {...entry} />)
        ) : (
          <ActionMenu icon={Plus} label={t('notes.insert')} entries={inserts} />
        ))}
    </View>
  );
}
