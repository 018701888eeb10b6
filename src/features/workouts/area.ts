import { Plus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { dayOf } from '@/core/workouts/days';
import { newExercise } from '@/core/workouts/session';
import type { AreaUi, CreateAction } from '../areas/types';
import { openNewItem } from '../editor/navigation';
import { SessionPreview, WeighInPreview } from './previews';
import { SessionEditor } from './SessionEditor';
import { WorkoutTabs } from './WorkoutTabs';

function useCreateActions(folderId: string | null): CreateAction[] {
  const { t } = useTranslation();
  return [{ label: t('workouts.newSession'), icon: Plus, run: () => openNewItem('workout', folderId) }];
}

export const workoutsArea: AreaUi = {
  layout: 'list',
  useCreateActions,
  ListFrame: WorkoutTabs,
  kinds: {
    workout: {
      Preview: SessionPreview,
      Editor: SessionEditor,
      blank: () => ({ date: dayOf(new Date()), exercises: [newExercise()] }),
    },
    weighIn: { Preview: WeighInPreview },
  },
};
