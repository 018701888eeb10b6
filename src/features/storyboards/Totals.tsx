import { useTranslation } from 'react-i18next';
import { Label } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

export function Totals({ count, runningTimeMs }: { count: number; runningTimeMs: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  // Shots are timed in tenths of a second, which a clock reading would round away.
  const fraction = (runningTimeMs % 1000) / 1000;
  const tenths = fraction > 0 ? format.number(fraction, { maximumFractionDigits: 1 }).slice(1) : '';
  const time = format.duration(runningTimeMs - fraction * 1000) + tenths;
  return (
    <Label variant="small" tone="soft" className="shrink">
      {t('storyboards.totals', { count, time })}
    </Label>
  );
}
