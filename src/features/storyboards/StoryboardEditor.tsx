import { Plus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Blank, Button } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import { moveTo, withList } from '@/core/drawing/order';
import { blankPanel, runningTimeMs, type Panel } from '@/core/storyboards/schema';
import { workspace } from '@/device/connection';
import { tap } from '@/device/haptics';
import { HistoryButtons } from '../editor/HistoryButtons';
import { usePayloadHistory } from '../editor/usePayloadHistory';
import { EditorFrame } from '../editor/EditorFrame';
import type { ItemEditor } from '../editor/types';
import { PanelCard } from './PanelCard';
import { PanelSheet } from './PanelSheet';
import { Totals } from './Totals';

export function StoryboardEditor({ editor }: { editor: ItemEditor<'storyboard'> }) {
  const { t } = useTranslation();
  const history = usePayloadHistory(editor);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [openId, setOpenId] = useState<string | null>(null);
  const { panels } = editor.payload;
  const opened = panels.find(({ id }) => id === openId);

  const edit = (change: (panels: Panel[]) => Panel[], run?: string) =>
    history.update((now) => withList(now, 'panels', change), run);
  const move = (id: string, index: number) => edit((now) => moveTo(now, id, index));

  async function addPanel() {
    const id = await workspace.items.newId();
    edit((now) => [...now, blankPanel(id)]);
    setOpenId(id);
  }

  return (
    <EditorFrame editor={editor} actions={<HistoryButtons history={history} />}>
      {panels.length === 0 ? (
        <Blank area="storyboards" title={t('storyboards.empty')} hint={t('storyboards.emptyHint')} />
      ) : (
        <Animated.ScrollView ref={scroller} style={{ flex: 1 }}>
          <View className="w-full max-w-3xl self-center px-[18px] pb-4 pt-2">
            <Sortable.Grid
              data={panels}
              rowGap={12}
              customHandle
              overDrag="vertical"
              dragActivationDelay={0}
              dragActivationFailOffset={Infinity}
              activeItemScale={1.02}
              itemEntering={null}
              itemExiting={null}
              scrollableRef={scroller}
              onDragStart={() => tap()}
              onDragEnd={({ key, toIndex }) => move(key, toIndex)}
              renderItem={({ item, index }) => (
                <PanelCard
                  itemId={editor.id}
                  panel={item}
                  index={index}
                  onOpen={() => setOpenId(item.id)}
                  onMove={(to) => move(item.id, to)}
                />
              )}
            />
          </View>
        </Animated.ScrollView>
      )}
      <View className="border-t border-hairline bg-navigation">
        {' '}
        <View className="w-full max-w-3xl flex-row items-center justify-between gap-3 self-center px-[18px] py-3">
          <Totals count={panels.length} runningTimeMs={runningTimeMs(panels)} />
          <Button
            icon={Plus}
            label={t('storyboards.addPanel')}
            onPress={() => addPanel().catch(reportError)}
          />
        </View>
      </View>
      {opened && (
        <PanelSheet
          editor={editor}
          panel={opened}
          onChange={(change) =>
            edit(
              (now) => now.map((panel) => (panel.id === openId ? { ...panel, ...change } : panel)),
              'picture' in change ? undefined : `${openId} ${Object.keys(change)}`,
            )
          }
          onMove={(index) => move(opened.id, index)}
          onDelete={() => {
            edit((now) => now.filter(({ id }) => id !== openId));
            setOpenId(null);
          }}
          onClose={() => setOpenId(null)}
        />
      )}
    </EditorFrame>
  );
}
