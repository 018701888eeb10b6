import { useMemo } from 'react';
import { useFormat } from '@/i18n/useFormat';

/** The time for today, and the date for any other day. */
export function useWhen(): (ms: number) => string {
  const { locale, date } = useFormat();
  const clock = useMemo(
    () => new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }),
    [locale],
  );
  return (ms) => (new Date(ms).toDateString() === new Date().toDateString() ? clock.format(ms) : date(ms));
}
