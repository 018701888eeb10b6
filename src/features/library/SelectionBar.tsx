import { CheckCheck, X } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton, Label, Sheetlet, useIsWide, type MenuEntry } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import { useFormat } from '@/i18n/useFormat';
import type { PagedEntries } from './usePagedEntries';
import type { Selection } from './useSelection';

/** In a narrower window the buttons leave room for the number alone. */
const WORDS_FROM = 360;

/** Floats over the foot of a list, so that the cards stay where they are as a selection starts. */
export function SelectionBar({
  selection,
  list,
  actions,
}: {
  selection: Selection;
  list: PagedEntries;
  actions: MenuEntry[];
}): ReactNode {
  const { t } = useTranslation();

  const isWide = useIsWide();
  const hasRoom = useWindowDimensions().width >= WORDS_FROM;
  const format = useFormat();
  const count = selection.entries.length;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 bottom-4 items-center px-3">
      <Sheetlet
        floating
        role="toolbar"
        aria-label={t('library.select')}
        className="w-full max-w-2xl flex-row items-center p-2"
      >
        <IconButton icon={X} label={t('common.cancel')} onPress={selection.end} />
        <Label role="status" variant="label" className="flex-1">
          {hasRoom ? t('library.selected', { count }) : format.number(count)}
        </Label>
        <IconButton
          icon={CheckCheck}
          label={t('library.selectAll')}
          onPress={() => list.readAll().then(selection.set, reportError)}
        />
        {actions.map(({ danger, ...action }) =>
          isWide ? (
            <Button key={action.label} {...action} variant={danger ? 'danger' : 'quiet'} />
          ) : (
            <IconButton key={action.label} {...action} tone={danger ? 'danger' : 'text'} />
          ),
        )}
      </Sheetlet>
    </View>
  );
}
