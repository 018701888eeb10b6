import { Minus, Plus, Trash2 } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Field, IconButton, Label, NumberField, Sheetlet } from '@/components/ui';
import {
  MAX_EXERCISE_NAME_LENGTH,
  MAX_REPS,
  withNextSet,
  type Exercise,
  type ExerciseSet,
} from '@/core/workouts/session';
import { useFormat } from '@/i18n/useFormat';
import { useMeasures } from './useMeasures';
import { WeightField } from './WeightField';

interface ExerciseCardProps {
  exercise: Exercise;
  onChange(exercise: Exercise): void;
  onRemove(): void;
}

export function ExerciseCard({ exercise, onChange, onRemove }: ExerciseCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { weightLabel } = useMeasures();
  // Part of the rows' keys, so that half-typed text never passes to the row that moves up.
  const [removals, setRemovals] = useState(0);
  const { sets } = exercise;

  function changeSet(index: number, change: Partial<ExerciseSet>): void {
    onChange({ ...exercise, sets: sets.map((set, at) => (at === index ? { ...set, ...change } : set)) });
  }

  function removeSet(index: number): void {
    setRemovals(removals + 1);
    onChange({ ...exercise, sets: sets.filter((_set, at) => at !== index) });
  }

  return (
    <Sheetlet className="gap-2 p-4 pe-2">
      <View className="flex-row items-end gap-2">
        <Field
          className="flex-1"
          label={t('workouts.exercise')}
          value={exercise.name}
          maxLength={MAX_EXERCISE_NAME_LENGTH}
          onChangeText={(name) => onChange({ ...exercise, name })}
        />
        <IconButton icon={Trash2} tone="soft" label={t('workouts.removeExercise')} onPress={onRemove} />
      </View>
      {sets.length > 0 && (
        <View aria-hidden className="flex-row gap-2 pe-[52px] pt-1">
          <Label variant="small" tone="soft" numberOfLines={1} className="w-12">
            {t('workouts.set')}
          </Label>
          <Label variant="small" tone="soft" className="flex-1">
            {t('workouts.reps')}
          </Label>
          <Label variant="small" tone="soft" className="flex-1">
            {weightLabel}
          </Label>
        </View>
      )}
      {sets.map((set, index) => (
        <View
          key={`${removals}.${index}`}
          role="group"
          aria-label={`${t('workouts.set')} ${format.number(index + 1)}`}
          className="flex-row items-start gap-2"
        >
          <View className="h-11 w-12 justify-center">
            <Label variant="label">{format.number(index + 1)}</Label>
          </View>
          <NumberField
            hideLabel
            className="flex-1"
            label={t('workouts.reps')}
            min={1}
            max={MAX_REPS}
            value={set.reps}
            onChange={(reps) => changeSet(index, { reps })}
          />
          <WeightField
            hideLabel
            className="flex-1"
            min={0}
            value={set.weightKg}
            onChange={(weightKg) => changeSet(index, { weightKg })}
          />
          <IconButton
            icon={Minus}
            tone="soft"
            label={t('workouts.removeSet')}
            onPress={() => removeSet(index)}
          />
        </View>
      ))}
      <Button
        variant="quiet"
        icon={Plus}
        className="-ms-2 self-start"
        label={t('workouts.addSet')}
        onPress={() => onChange(withNextSet(exercise))}
      />
    </Sheetlet>
  );
}
