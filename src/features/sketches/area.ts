import { Plus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';
import { blankDrawing, type Drawing } from '@/core/drawing';
import type { AreaUi } from '../areas/types';
import { openNewItem } from '../editor/navigation';
import { SketchEditor } from './SketchEditor';
import { SketchPreview } from './SketchPreview';

/** The page lies the way the window does when the sketch is begun, and stays so. */
function blank(): Drawing {
  const { width, height } = Dimensions.get('window');
  return width > height ? blankDrawing(1500, 1000) : blankDrawing(1000, 1500);
}

export const sketchesArea: AreaUi = {
  layout: 'grid',
  useCreateActions(folderId) {
    const { t } = useTranslation();
    return [{ label: t('sketches.new'), icon: Plus, run: () => openNewItem('sketch', folderId) }];
  },
  kinds: { sketch: { Preview: SketchPreview, Editor: SketchEditor, blank } },
};
