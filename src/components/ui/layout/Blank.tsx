import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Area } from '@/core/kinds/areas';
import { Button } from '../primitives/Button';
import { EmptyDrawing, Label } from '../themed';
import type { Action } from '../types';

/** What a screen shows while it has nothing: a drawing, a line, and what to do next. */
export function Blank({
  title,
  hint,
  area,
  action,
}: {
  title: string;
  hint?: string;
  area?: Area;
  action?: Action;
}): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-8">
      <EmptyDrawing area={area} />
      <Label variant="heading" className="mt-4 text-center">
        {title}
      </Label>
      {hint ? (
        <Label variant="body" tone="soft" className="max-w-sm text-center">
          {hint}
        </Label>
      ) : null}
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}
