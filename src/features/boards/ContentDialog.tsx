import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dialog, Field } from '@/components/ui';
import { MAX_TEXT_LENGTH, type ElementContent } from '@/core/boards/schema';
import { AttachmentVideo } from '../albums/AttachmentVideo';
import { DrawingDialog } from '../drawing/DrawingDialog';
import { useKeepOnLeaving } from '../drawing/useKeepOnLeaving';

interface ContentDialogProps<Content = ElementContent> {
  content: Content;
  onDone(content: ElementContent): void;
  onClose(): void;
}

/** However it is closed, what was typed is kept. */
function TextDialog({ content, onDone, onClose }: ContentDialogProps<{ text: string }>) {
  const { t } = useTranslation();
  const [text, setText] = useState(content.text);
  const changed = text.trim() !== content.text;

  function keep() {
    if (changed) onDone({ type: 'text', text: text.trim() });
    onClose();
  }
  useKeepOnLeaving(changed, keep);

  const name = t('boards.types.text');
  return (
    <Dialog open title={name} onClose={keep} actions={<Button label={t('common.done')} onPress={keep} />}>
      <Field
        label={name}
        hideLabel
        autoFocus
        multiline
        numberOfLines={5}
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </Dialog>
  );
}

/** Edits text and ink, and plays a video. */
export function ContentDialog({ itemId, content, onDone, onClose }: ContentDialogProps & { itemId: string }) {
  const { t } = useTranslation();
  const title = t(`boards.types.${content.type}`);
  switch (content.type) {
    case 'text':
      return <TextDialog content={content} onDone={onDone} onClose={onClose} />;
    case 'drawing':
      return (
        <DrawingDialog
          open
          title={title}
          drawing={content.drawing}
          onDone={(drawing) => onDone({ type: 'drawing', drawing })}
          onClose={onClose}
        />
      );
    case 'video':
      return (
        <Dialog open title={title} onClose={onClose}>
          <View className="h-80">
            <AttachmentVideo itemId={itemId} attachmentId={content.attachmentId} label={title} />
          </View>
        </Dialog>
      );
    case 'image':
      return null;
  }
}
