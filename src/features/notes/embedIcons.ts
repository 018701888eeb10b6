import { AudioLines, Image, PenLine, type LucideIcon } from 'lucide-react-native';
import type { EmbedType } from '@/core/notes/embeds';

export const EMBED_ICONS: Record<EmbedType, LucideIcon> = {
  voiceMemo: AudioLines,
  handwriting: PenLine,
  image: Image,
};
