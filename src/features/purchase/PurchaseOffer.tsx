import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { PAID_AT_DOWNLOAD, type Entitlement, type PurchaseResult } from '@/core/purchase/entitlement';

const UNREACHABLE: PurchaseResult = { ok: false, reason: 'unreachable' };

/** Draws nothing once the app is bought. */
export function PurchaseOffer({ entitlement = PAID_AT_DOWNLOAD }: { entitlement?: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<PurchaseResult | 'forSale'>({ ok: true });
  useEffect(() => {
    entitlement.isUnlocked().then(
      (unlocked) => !unlocked && setOutcome('forSale'),
      () => setOutcome(UNREACHABLE),
    );
  }, [entitlement]);

  const buy = (): void => void entitlement.purchase().then(setOutcome, () => setOutcome(UNREACHABLE));
  if (outcome === 'forSale') return <Button label={t('purchase.buy')} onPress={buy} />;
  if (outcome.ok) return null;
  return (
    <Notice
      tone="danger"
      message={t(`purchase.${outcome.reason}`)}
      action={{ label: t('common.retry'), onPress: buy }}
    />
  );
}
