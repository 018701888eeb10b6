import type { ReactNode } from 'react';
import { Label } from '@/components/ui';

export function OwnAddresses({ addresses }: { addresses: string[] }): ReactNode {
  return addresses.map((address) => (
    <Label key={address} variant="small" tone="soft" selectable>
      {address}
    </Label>
  ));
}
