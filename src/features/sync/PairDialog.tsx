import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Field, Label } from '@/components/ui';
import { errorMessage, reportError, toast } from '@/components/ui/feedback';
import { toAppError } from '@/core/errors';
import type { SyncStatus } from '@/core/sync/types';
import { workspace } from '@/device/connection';
import { AddressField } from './AddressField';
import { FailureNotice, mayNeedAddress } from './FailureNotice';
import { ShownCode } from './ShownCode';

const CODE_ERRORS = ['sync.badCode', 'sync.ownCode', 'sync.wrongCode'];

function offerCode(): void {
  workspace.sync.offerCode().catch(reportError);
}

/** Both devices open this. Each shows a code, and either code can be typed on the other. */
export function PairDialog({ status, onClose }: { status: SyncStatus; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [address, setAddress] = useState<string | null>(null);
  const pairing = useMutation({
    networkMode: 'always',
    mutationFn: () => workspace.sync.pair(code, address?.trim()),
    onError: (error) => mayNeedAddress(toAppError(error)) && setAddress((typed) => typed ?? ''),
  });
  const submit = (): void => void (pairing.isPending || pairing.mutate());

  useEffect(() => {
    offerCode();
    return () => void workspace.sync.withdrawCode().catch(reportError);
  }, []);

  const pairedName = status.offer?.state === 'paired' ? status.offer.name : pairing.data?.name;
  const finish = useEffectEvent((name: string) => {
    toast(t('sync.paired', { name }));
    onClose();
  });
  useEffect(() => {
    if (pairedName !== undefined) finish(pairedName);
  }, [pairedName]);

  const failure = pairing.error && toAppError(pairing.error);
  const codeError = failure && CODE_ERRORS.includes(failure.code) ? errorMessage(failure) : undefined;
  const addressError = failure?.code === 'sync.badAddress' ? errorMessage(failure) : undefined;
  return (
    <Dialog
      open
      title={t('sync.pairNew')}
      onClose={onClose}
      actions={
        <>
          <Button variant="quiet" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('sync.pair')} busy={pairing.isPending} onPress={submit} />
        </>
      }
    >
      <ShownCode status={status} onRenew={offerCode} />
      <Label variant="body" className="mt-1">
        {t('sync.typeCode')}
      </Label>
      <Field
        label={t('sync.codeField')}
        value={code}
        error={codeError}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="go"
        onChangeText={setCode}
        onSubmitEditing={submit}
      />
      {failure && !codeError && !addressError && <FailureNotice failure={failure} />}
      {address === null ? (
        <Button
          variant="quiet"
          className="self-start"
          label={t('sync.typeAddress')}
          onPress={() => setAddress('')}
        />
      ) : (
        <AddressField
          value={address}
          error={addressError}
          onChangeText={setAddress}
          onSubmitEditing={submit}
        />
      )}
    </Dialog>
  );
}
