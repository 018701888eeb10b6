import { ArrowDown, ArrowUp, Image as ImageIcon, ImageOff, PenTool, Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceGroup, Field, IconButton, NumberField, Sheet } from '@/components/ui';
import { blankDrawing } from '@/core/drawing';
import { MAX_CAPTION_LENGTH, MAX_SECONDS, MIN_SECONDS, SHOTS, type Panel } from '@/core/storyboards/schema';
import { useFormat } from '@/i18n/useFormat';
import { pickMedia } from '../albums/pickMedia';
import { DrawingDialog } from '../drawing/DrawingDialog';
import type { ItemEditor } from '../editor/types';
import { PanelPicture } from './PanelPicture';

interface PanelSheetProps {
  editor: ItemEditor<'storyboard'>;
  panel: Panel;
  onChange(change: Partial<Panel>): void;
  onMove(index: number): void;
  onDelete(): void;
  onClose(): void;
}

export function PanelSheet({ editor, panel, onChange, onMove, onDelete, onClose }: PanelSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [inking, setInking] = useState(false);
  const { panels } = editor.payload;
  const index = panels.indexOf(panel);
  const { picture } = panel;
  const title = t('storyboards.panel', { number: format.number(index + 1) });

  async function chooseImage() {
    const picked = await pickMedia('image', editor.destination);
    if (!picked) return;
    onChange({
      picture: { type: 'image', attachmentId: picked.attachmentId, thumbnailId: picked.thumbnailId },
    });
  }

  return (
    <>
      <Sheet open title={title} onClose={onClose}>
        {picture && (
          <View className="w-full max-w-xs self-center">
            <PanelPicture itemId={editor.id} picture={picture} large />
          </View>
        )}
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            className="flex-1"
            icon={PenTool}
            label={t('storyboards.draw')}
            onPress={() => setInking(true)}
          />
          <Button
            variant="secondary"
            className="flex-1"
            icon={ImageIcon}
            label={t('boards.types.image')}
            onPress={chooseImage}
          />
          {picture && (
            <IconButton
              icon={ImageOff}
              label={t('storyboards.removePicture')}
              onPress={() => onChange({ picture: null })}
            />
          )}
        </View>
        <Field
          label={t('storyboards.caption')}
          multiline
          maxLength={MAX_CAPTION_LENGTH}
          value={panel.caption}
          onChangeText={(caption) => onChange({ caption })}
        />
        <NumberField
          label={t('storyboards.duration')}
          value={panel.durationSec}
          min={MIN_SECONDS}
          max={MAX_SECONDS}
          decimals={1}
          onChange={(durationSec) => onChange({ durationSec })}
        />
        <ChoiceGroup
          label={t('storyboards.shot')}
          options={SHOTS.map((value) => ({ value, label: t(`storyboards.shots.${value}`) }))}
          value={panel.shot}
          onChange={(shot) => onChange({ shot })}
        />
        <View className="flex-row items-center">
          <IconButton icon={Trash2} tone="danger" label={t('common.delete')} onPress={onDelete} />
          <IconButton
            icon={ArrowUp}
            label={t('storyboards.earlier')}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('storyboards.later')}
            disabled={index === panels.length - 1}
            onPress={() => onMove(index + 1)}
          />
          <Button className="ms-auto" label={t('common.done')} onPress={onClose} />
        </View>
      </Sheet>
      <DrawingDialog
        open={inking}
        title={title}
        drawing={picture?.type === 'drawing' ? picture.drawing : blankDrawing(1280, 720)}
        onDone={(drawing) => onChange({ picture: { type: 'drawing', drawing } })}
        onClose={() => setInking(false)}
      />
    </>
  );
}
