import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Label } from '@/components/ui';
import type { Item } from '@/core/library/types';
import { dayOf } from '@/core/workouts/days';
import { workspace } from '@/device/connection';
import { FormDialog } from '../library/FormDialog';
import { DayField } from './DayField';
import { WeightField } from './WeightField';

/** Changes `item`, or without one adds a weigh-in. */
export function WeighInDialog({
  item,
  folderId,
  onClose,
}: {
  item?: Item<'weighIn'>;
  folderId: string | null;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => item?.payload.date ?? dayOf(new Date()));
  const [weightKg, setWeightKg] = useState(item?.payload.weightKg ?? null);
  const [valid, setValid] = useState(true);
  const [submitted, setSubmitted] = useState(false);

  async function save(): Promise<boolean> {
    setSubmitted(true);
    if (weightKg === null || !valid) return false;
    const draft = { title: t('workouts.weighIn'), payload: { date, weightKg } };
    await (item
      ? workspace.items.save<'weighIn'>(item.id, item.version, draft)
      : workspace.items.create({ ...draft, kind: 'weighIn', folderId }));
    return true;
  }

  return (
    <FormDialog
      title={t('workouts.weighIn')}
      submitLabel={t('common.save')}
      changed={weightKg !== (item?.payload.weightKg ?? null)}
      onSubmit={save}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <WeightField
            autoFocus
            min={0.1}
            value={weightKg}
            onChange={setWeightKg}
            onValidity={setValid}
            onSubmitEditing={submit}
          />
          {submitted && valid && weightKg === null && (
            <Label role="alert" variant="small" tone="danger">
              {t('workouts.weightRequired')}
            </Label>
          )}
          <DayField inDialog value={date} onChange={setDate} />
        </>
      )}
    </FormDialog>
  );
}
