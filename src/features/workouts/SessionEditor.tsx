import { Plus } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Label, Sheetlet } from '@/components/ui';
import { confirm } from '@/components/ui/feedback';
import { newExercise, totalsOf, type Exercise } from '@/core/workouts/session';
import { EditorFrame } from '../editor/EditorFrame';
import type { ItemEditor } from '../editor/types';
import { DayField } from './DayField';
import { ExerciseCard } from './ExerciseCard';
import { useMeasures } from './useMeasures';

function Total({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Sheetlet area="workouts" role="status" aria-label={label} className="flex-1 px-4 py-3">
      <Label variant="small" tone="soft">
        {label}
      </Label>
      <Label variant="heading">{value}</Label>
    </Sheetlet>
  );
}

export function SessionEditor({ editor }: { editor: ItemEditor<'workout'> }): ReactNode {
  const { t } = useTranslation();
  const { weight } = useMeasures();
  const [removals, setRemovals] = useState(0);
  const { date, exercises } = editor.payload;
  const totals = totalsOf(exercises);

  function change(edit: (exercises: Exercise[]) => Exercise[]): void {
    editor.setPayload((session) => ({ ...session, exercises: edit(session.exercises) }));
  }

  async function remove(exercise: Exercise): Promise<void> {
    const question = {
      title: t('workouts.removeExercise'),
      message: exercise.name,
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    setRemovals(removals + 1);
    change((all) => all.filter((each) => each !== exercise));
  }

  return (
    <EditorFrame editor={editor}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-2xl gap-4 self-center px-[18px] pb-10 pt-2"
      >
        <View className="flex-row gap-3">
          <Total label={t('workouts.totalReps')} value={t('workouts.repCount', { count: totals.reps })} />
          <Total label={t('workouts.totalVolume')} value={weight(totals.volumeKg)} />
        </View>
        <DayField
          value={date}
          onChange={(day) => editor.setPayload((session) => ({ ...session, date: day }))}
        />
        {exercises.map((exercise, index) => (
          <ExerciseCard
            key={`${editor.generation}.${removals}.${index}`}
            exercise={exercise}
            onChange={(changed) => change((all) => all.map((each, at) => (at === index ? changed : each)))}
            onRemove={() => remove(exercise)}
          />
        ))}
        <Button
          variant="secondary"
          icon={Plus}
          label={t('workouts.addExercise')}
          onPress={() => change((all) => [...all, newExercise()])}
        />
      </ScrollView>
    </EditorFrame>
  );
}
