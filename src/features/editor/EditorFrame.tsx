import { ChevronLeft } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  ActionMenu,
  goBack,
  IconButton,
  Label,
  Notice,
  Screen,
  TextBox,
  useTextStyle,
  type MenuEntry,
} from '@/components/ui';
import { confirm, errorMessage, reportError } from '@/components/ui/feedback';
import type { Kind } from '@/core/kinds';
import { MAX_TITLE_LENGTH } from '@/core/library/types';
import { useEntryActions } from '../library/useEntryActions';
import type { ItemEditor } from './types';

const LARGE_TITLE_FROM = 600;

interface EditorFrameProps<K extends Kind> {
  editor: ItemEditor<K>;
  actions?: ReactNode;
  menu?: MenuEntry[];
  /** Enter was pressed in the title. */
  onTitleDone?(): void;
  children: ReactNode;
}

/** The frame that all editors share. */
export function EditorFrame<K extends Kind>({
  editor,
  actions,
  menu = [],
  onTitleDone,
  children,
}: EditorFrameProps<K>): ReactNode {
  const { t } = useTranslation();
  const { entry, title, saveError, flush } = editor;
  // Between a phone's buttons, the large size would leave room for one word.
  const titleStyle = useTextStyle(
    useWindowDimensions().width < LARGE_TITLE_FROM ? 'title' : 'heading',
    title,
  );
  const own = useEntryActions(entry ? [{ ...entry, title }] : [], goBack);

  // The title is renamed in place. The rest save first, so that no late save undoes a delete.
  const ownMenu = (entry ? own.menu : [])
    .filter(({ label }) => label !== t('common.rename'))
    .map((action) => ({ ...action, onPress: () => void flush().then(action.onPress, reportError) }));
  const entries = [...menu, ...ownMenu];

  async function leave(): Promise<void> {
    const saved = await flush().then(
      () => true,
      () => false,
    );
    const question = {
      title: t('editor.notSaved'),
      message: t('editor.keepsTrying'),
      confirmLabel: t('editor.leave'),
    };
    if (saved || (await confirm(question))) goBack();
  }

  return (
    <Screen>
      <View className="flex-row items-center gap-1 px-2 pb-1 pt-3">
        <IconButton icon={ChevronLeft} mirrored label={t('common.back')} onPress={leave} />
        <View
          role="heading"
          aria-level={1}
          aria-label={title || t('common.untitled')}
          className="min-w-0 flex-1"
        >
          <TextBox
            label={t('common.title')}
            placeholder={t('common.title')}
            value={title}
            maxLength={MAX_TITLE_LENGTH}
            onChangeText={editor.setTitle}
            onSubmitEditing={onTitleDone}
            className="min-h-11 w-full rounded-control px-1"
            style={titleStyle}
          />
        </View>
        {editor.conflict && (
          <Label variant="small" tone="soft">
            {t('library.conflictTitle', { title: '' }).trim()}
          </Label>
        )}
        {actions}
        {entries.length > 0 && <ActionMenu entries={entries} />}
      </View>
      {saveError && (
        <View className="px-[18px] pb-2">
          <Notice tone="danger" message={`${t('editor.notSaved')} ${errorMessage(saveError)}`} />
        </View>
      )}
      <View className="flex-1">{children}</View>
      {own.overlays}
    </Screen>
  );
}
