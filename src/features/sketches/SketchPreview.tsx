import type { PreviewOf } from '@/core/kinds';
import { MiniatureView } from '../drawing/MiniatureView';

export function SketchPreview({ preview }: { preview: PreviewOf<'sketch'> }) {
  return <MiniatureView miniature={preview} />;
}
