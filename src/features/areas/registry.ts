import type { Area } from '@/core/kinds/areas';
import { imagesArea, videosArea } from '../albums/area';
import { boardsArea } from '../boards/area';
import { filesArea } from '../files/area';
import { musicArea } from '../music/area';
import { notesArea } from '../notes/area';
import { recordingsArea } from '../recordings/area';
import { sketchesArea } from '../sketches/area';
import { storyboardsArea } from '../storyboards/area';
import { tablesArea } from '../tables/area';
import { workoutsArea } from '../workouts/area';
import type { AreaUi } from './types';

export const AREA_UI: Record<Area, AreaUi> = {
  notes: notesArea,
  recordings: recordingsArea,
  music: musicArea,
  sketches: sketchesArea,
  images: imagesArea,
  videos: videosArea,
  boards: boardsArea,
  storyboards: storyboardsArea,
  tables: tablesArea,
  workouts: workoutsArea,
  files: filesArea,
};
