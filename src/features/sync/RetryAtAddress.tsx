import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { errorMessage } from '@/components/ui/feedback';
import { parseAddress } from '@/core/sync/typed';
import { AddressField } from './AddressField';

interface RetryAtAddressProps {
  /** Kept by the screen, since a retry takes this form down while it runs. */
  address: string;
  onChange(address: string): void;
  onRetry(): void;
}

export function RetryAtAddress({ address, onChange, onRetry }: RetryAtAddressProps): ReactNode {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();

  function submit(): void {
    try {
      if (address.trim()) parseAddress(address);
    } catch (refusal) {
      return setError(errorMessage(refusal));
    }
    onRetry();
  }

  return (
    <>
      <AddressField value={address} error={error} onChangeText={onChange} onSubmitEditing={submit} />
      <Button variant="secondary" className="self-end" label={t('common.retry')} onPress={submit} />
    </>
  );
}
