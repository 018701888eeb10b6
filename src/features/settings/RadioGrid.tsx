import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { arrowKeyProps } from '@/components/ui';

interface RadioGridProps {
  label: string;
  columns: number;
  gap: number;
  children: ReactNode;
}

export function RadioGrid({ label, columns, gap, children }: RadioGridProps): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap"
      style={{ margin: -gap / 2 }}
      {...arrowKeyProps('radio')}
    >
      {Children.map(children, (radio) => (
        <View style={{ width: `${Math.floor(10_000 / columns) / 100}%`, padding: gap / 2 }}>{radio}</View>
      ))}
    </View>
  );
}
