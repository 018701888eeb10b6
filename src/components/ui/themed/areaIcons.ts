import {
  Brush,
  Clapperboard,
  Dumbbell,
  FileText,
  Image,
  LayoutDashboard,
  Mic,
  Music,
  NotebookPen,
  Table,
  Video,
  type LucideIcon,
} from 'lucide-react-native';
import type { Area } from '@/core/kinds/areas';

export const AREA_ICONS: Record<Area, LucideIcon> = {
  notes: NotebookPen,
  recordings: Mic,
  music: Music,
  sketches: Brush,
  images: Image,
  videos: Video,
  boards: LayoutDashboard,
  storyboards: Clapperboard,
  tables: Table,
  workouts: Dumbbell,
  files: FileText,
};
