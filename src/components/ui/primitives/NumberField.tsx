import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';
import { Field, type FieldProps } from './Field';

interface NumberFieldProps extends Omit<FieldProps, 'value' | 'onChange' | 'onChangeText' | 'error'> {
  value: number | null;
  min: number;
  max: number;
  decimals?: number;
  /** Called only with a number in range. */
  onChange(value: number): void;
  /** For a form that must not be sent while the text is invalid. */
  onValidity?(valid: boolean): void;
}

interface Typed {
  text: string;
  valid: boolean;
  /** The value when typing began, and the one that the text has led to. */
  before: number | null;
  value: number | null;
}

/** Takes a number in the user's notation. Text that is not a valid one stays on screen, with its error. */
export function NumberField({
  value,
  min,
  max,
  decimals = 0,
  onChange,
  onValidity,
  ...rest
}: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState<Typed | null>(null);
  // A value that changed from outside replaces what was typed.
  if (typed && typed.value !== value) setTyped(null);
  const show = (number: number): string =>
    format.number(number, { maximumFractionDigits: decimals, useGrouping: false });

  function type(text: string): void {
    const parsed = format.parseNumber(text);
    const rounded = decimals > 0 ? Number(parsed.toFixed(decimals)) : parsed;
    const valid = rounded >= min && rounded <= max && (decimals > 0 || Number.isInteger(rounded));
    const before = typed ? typed.before : value;
    // Typing 1000 where 999 is the most must not leave 100 behind.
    const next = valid ? rounded : (before ?? value);
    setTyped({ text, valid, before, value: next });
    if (next !== null && next !== value) onChange(next);
    onValidity?.(valid);
  }

  return (
    <Field
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      selectTextOnFocus
      value={typed?.text ?? (value === null ? '' : show(value))}
      error={typed && !typed.valid ? t('common.numberRange', { min: show(min), max: show(max) }) : null}
      onChangeText={type}
      onBlur={() => typed?.valid && setTyped(null)}
      {...rest}
    />
  );
}
